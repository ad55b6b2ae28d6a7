import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../../components/forms/choiceFields';
import { FoldingCard } from '../../../components/forms/FoldingCard';
import { InterestRateField } from '../../../components/forms/InterestRateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { IntegerField } from '../../../components/forms/numberFields';
import type { AccountForm } from '../useAccountForm';

const FIELDS = [
  'overdraftLimit',
  'overdraftApr',
  'creditApr',
  'interestPostDay',
  'target',
] as const;

interface AccountOptionsCardProps {
  form: AccountForm;
  isCredit: boolean;
  canArchive: boolean;
}

export function AccountOptionsCard({ form, isCredit, canArchive }: AccountOptionsCardProps) {
  const { t } = useTranslation();
  const optional = t('common.form.optional');
  const { creditApr, target } = form.initialInput;
  const showsSavingsFields = !isCredit || creditApr !== undefined || target !== undefined;
  return (
    <FoldingCard
      form={form}
      fields={FIELDS}
      title={t('common.moreOptions')}
      summary={t(`accounts.editor.${isCredit ? 'creditMoreSummary' : 'moreSummary'}`)}
    >
      <MoneyField
        form={form}
        name="overdraftLimit"
        label={t(`accounts.editor.${isCredit ? 'creditLimit' : 'overdraftLimit'}`)}
        placeholder={optional}
      />
      <InterestRateField
        form={form}
        name="overdraftApr"
        label={t(`accounts.editor.${isCredit ? 'borrowingApr' : 'overdraftApr'}`)}
      />
      {showsSavingsFields && (
        <>
          <MoneyField
            form={form}
            name="target"
            label={t('accounts.editor.target')}
            placeholder={optional}
          />
          <InterestRateField
            form={form}
            name="creditApr"
            label={t('accounts.editor.creditApr')}
            effectiveName="aer"
          />
        </>
      )}
      <IntegerField
        form={form}
        name="interestPostDay"
        label={t('accounts.editor.interestPostDay')}
        hint={t('accounts.editor.interestPostDayHint')}
      />
      <ToggleField
        form={form}
        name="includeInCombined"
        label={t('accounts.editor.includeInCombined')}
        hint={t('accounts.editor.includeInCombinedHint')}
      />
      {canArchive && (
        <ToggleField
          form={form}
          name="archived"
          label={t('accounts.editor.archived')}
          hint={t('accounts.editor.archivedHint')}
        />
      )}
    </FoldingCard>
  );
}
