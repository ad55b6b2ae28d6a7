import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInputValue } from '../../../components/forms/useField';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { listOverlappingOutflows } from '../../../engine/budgets/overlap';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan, selectToday } from '../../../state/selectors/planSelectors';
import { CategoryField } from '../../shared/CategoryField';
import { useAddCategory } from '../../shared/useAddCategory';
import type { BudgetForm } from '../useBudgetForm';

function OverlapNotice({ categoryId }: { categoryId: string }) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const outflows = listOverlappingOutflows(plan, categoryId, useAppSelector(selectToday));
  if (!outflows[0]) return null;
  return (
    <Notice
      tone="warning"
      title={t('budgets.editor.overlapTitle')}
      message={t('budgets.editor.overlap', { name: outflows[0].name, count: outflows.length })}
    />
  );
}

/** Offers the category that has the budget's name, adding it if the plan has none. */
function SameNameCategoryChip({ form }: { form: BudgetForm }) {
  const { t } = useTranslation();
  const addCategory = useAddCategory();
  const name = useInputValue(form, 'name');
  if (name === undefined) return null;
  return (
    <View className="-my-2 flex-row">
      <Chip
        icon="pricetag-outline"
        label={t('budgets.editor.useNameAsCategory', { name })}
        onPress={() => form.setInput('categoryId', addCategory(name))}
      />
    </View>
  );
}

/** A budget's category, with what choosing it entails. */
export function BudgetCategoryField({ form, isNew }: { form: BudgetForm; isNew: boolean }) {
  const { t } = useTranslation();
  const categoryId = useInputValue(form, 'categoryId');
  const isChanged = !isNew && categoryId !== form.initialInput.categoryId;
  return (
    <>
      <CategoryField
        form={form}
        name="categoryId"
        hint={isChanged ? t('budgets.editor.spendsFollowCategory') : undefined}
      />
      {categoryId === undefined ? (
        <SameNameCategoryChip form={form} />
      ) : (
        <OverlapNotice categoryId={categoryId} />
      )}
    </>
  );
}
