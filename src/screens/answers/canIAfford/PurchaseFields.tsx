import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/forms/choiceFields';
import { MoneyField } from '../../../components/forms/MoneyField';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { TileGrid } from '../../../components/layout/TileGrid';
import { Card } from '../../../components/ui/Card';
import { AccountField } from '../../shared/AccountField';
import type { PurchaseInput } from './usePurchaseForm';

const FREQUENCIES = ['once', 'monthly'] as const;

export function PurchaseFields({ form }: { form: FormFields<PurchaseInput> }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedField
        form={form}
        name="frequency"
        label={t('answers.afford.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`answers.afford.frequencies.${value}`),
        }))}
      />
      <Card>
        <TileGrid>
          <MoneyField form={form} name="amount" label={t('common.amount')} autoFocus />
          <AccountField form={form} name="accountId" label={t('common.paidFrom')} />
        </TileGrid>
      </Card>
    </>
  );
}
