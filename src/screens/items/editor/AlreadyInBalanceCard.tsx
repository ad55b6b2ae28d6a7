import { useTranslation } from 'react-i18next';
import { useField } from '../../../components/forms/useField';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import type { Account } from '../../../domain/records';
import type { ItemForm } from './useItemForm';

interface AlreadyInBalanceCardProps {
  form: ItemForm;
  /** The accounts to which the new item posts on the date of their stored balance. */
  accounts: readonly Account[];
}

export function AlreadyInBalanceCard({ form, accounts }: AlreadyInBalanceCardProps) {
  const { t } = useTranslation();
  const field = useField(form, 'settledAccountIds');
  const settledIds = field.value as string[];

  function toggleAccount(id: string) {
    const otherIds = settledIds.filter((settledId) => settledId !== id);
    field.onChange(settledIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <Card className="gap-2 px-4 py-3">
      {accounts.map(({ id, name, balance, balanceDate }) => (
        <CheckRow
          key={id}
          title={t('items.editor.alreadyInBalance', { balance })}
          subtitle={t('items.editor.alreadyInBalanceHint', { name, date: balanceDate })}
          isChecked={settledIds.includes(id)}
          onPress={() => toggleAccount(id)}
        />
      ))}
    </Card>
  );
}
