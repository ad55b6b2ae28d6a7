import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/choiceFields';
import { InterestRateField } from '../../../components/forms/InterestRateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { IntegerField, RateField } from '../../../components/forms/numberFields';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { TileGrid } from '../../../components/layout/TileGrid';
import { Card } from '../../../components/ui/Card';
import { isCardType, PAYMENT_RULES, type PaymentRule } from '../../../domain/debts/debtTerms';
import { toRate } from '../../../domain/money';
import { AccountField } from '../../shared/AccountField';
import type { DebtInput } from './useDebtForm';

const USUAL_PERCENT_BEFORE_INTEREST = toRate(1);

export function PaymentCard({ form }: { form: FormFields<DebtInput> }) {
  const { t } = useTranslation();
  const type = useInputValue(form, 'type');
  const rule = useInputValue(form, 'rule');
  const percent = useInputValue(form, 'minPercent');
  const hasAccount = useInputValue(form, 'accountId') !== undefined;

  function prepareRuleFields(newRule: PaymentRule) {
    // The stored form of "pay in full" is 100% at a rate of 0, which are not the card's own terms.
    const leavesStoredInFull = rule === 'inFull' && newRule !== 'inFull' && percent === '100';
    if (leavesStoredInFull) {
      for (const field of ['apr', 'minPercent', 'minFloor'] as const)
        form.setInput(field, undefined);
    }
    if (newRule === 'percentPlusInterest' && (percent === undefined || leavesStoredInFull)) {
      form.setInput('minPercent', USUAL_PERCENT_BEFORE_INTEREST);
    }
  }

  return (
    <Card title={t('debtEditor.payments')}>
      <PickerField
        form={form}
        name="rule"
        label={t('debtEditor.rule')}
        hint={rule === 'inFull' ? t('debtEditor.inFullHint') : undefined}
        options={PAYMENT_RULES.map((value) => ({ value, label: t(`debtEditor.rules.${value}`) }))}
        onChange={prepareRuleFields}
      />
      {rule === 'fixed' && (
        <MoneyField
          form={form}
          name="minFixed"
          label={t('debtEditor.fixedPayment')}
          hint={type === 'mortgage' ? t('debtEditor.mortgageHint') : undefined}
        />
      )}
      {(rule === 'percent' || rule === 'percentPlusInterest') && (
        <TileGrid>
          <RateField form={form} name="minPercent" label={t('debtEditor.percent')} />
          <MoneyField form={form} name="minFloor" label={t('debtEditor.floor')} />
        </TileGrid>
      )}
      {rule !== 'inFull' && (
        <InterestRateField
          form={form}
          name="apr"
          label={t('debtEditor.rate')}
          hint={isCardType(type) ? t('debtEditor.cardRateHint') : undefined}
        />
      )}
      <IntegerField
        form={form}
        name="paymentDay"
        label={t('debtEditor.paymentDay')}
        hint={t('debtEditor.paymentDayHint')}
      />
      <AccountField
        form={form}
        name="accountId"
        label={t('common.paidFrom')}
        hint={t(hasAccount ? 'debtEditor.accountHint' : 'debtEditor.noAccountHint')}
        noneLabel={t('debts.terms.noAccount')}
      />
    </Card>
  );
}
