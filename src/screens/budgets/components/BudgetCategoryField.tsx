import { useTranslation } from 'react-i18next';
import { useInputValue } from '../../../components/forms/useField';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Notice } from '../../../components/ui/Notice';
import { findCategoryByName } from '../../../domain/categoryNames';
import { listOverlappingOutflows } from '../../../engine/budgets/overlap';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan, selectToday } from '../../../state/selectors/planSelectors';
import { CategoryField } from '../../shared/categories/CategoryField';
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

interface BudgetCategoryFieldProps {
  form: BudgetForm;
  isNew: boolean;
  /** Whether a budget without a category gets one of its own name when it is saved. */
  usesNameAsCategory: boolean;
  onToggleNameAsCategory(): void;
}

function NameAsCategoryRow(props: BudgetCategoryFieldProps) {
  const { t } = useTranslation();
  const categories = useAppSelector((state) => state.plan.categories);
  const name = useInputValue(props.form, 'name');
  if (name === undefined) return null;
  const category = props.usesNameAsCategory && findCategoryByName(categories, name);
  return (
    <>
      <CheckRow
        title={t('budgets.editor.useNameAsCategory', { name })}
        isChecked={props.usesNameAsCategory}
        onPress={props.onToggleNameAsCategory}
      />
      {category && <OverlapNotice categoryId={category.id} />}
    </>
  );
}

/** A budget's category, with what choosing it entails. */
export function BudgetCategoryField(props: BudgetCategoryFieldProps) {
  const { form, isNew } = props;
  const { t } = useTranslation();
  const categoryId = useInputValue(form, 'categoryId');
  const isChanged = !isNew && categoryId !== form.initialInput.categoryId;
  return (
    <>
      <CategoryField
        form={form}
        name="categoryId"
        emptyLabel={props.usesNameAsCategory ? t('budgets.editor.sameAsName') : undefined}
        hint={isChanged ? t('budgets.editor.spendsFollowCategory') : undefined}
      />
      {categoryId === undefined ? (
        <NameAsCategoryRow {...props} />
      ) : (
        <OverlapNotice categoryId={categoryId} />
      )}
    </>
  );
}
