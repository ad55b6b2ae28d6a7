import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useInputValue } from '../../../components/forms/useField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveAccounts } from '../../../state/selectors/planSelectors';
import { AccountField } from '../../shared/AccountField';
import { findDestinationId, type ItemForm } from './useItemForm';

/** States what to do when the item needs an account that does not exist, and selects it once added. */
export function MissingAccountNotice({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAppSelector(selectActiveAccounts);
  const isTransfer = useInputValue(form, 'flow') === 'transfer';
  const accountId = useInputValue(form, 'accountId');
  const toAccountId = useInputValue(form, 'toAccountId');
  const field = accountId === undefined ? 'accountId' : 'toAccountId';
  const isMissing = accountId === undefined || (isTransfer && toAccountId === undefined);
  const addedId = isMissing ? findDestinationId(accounts, accountId) : undefined;
  useEffect(() => {
    if (addedId !== undefined) form.setInput(field, addedId);
  }, [form, field, addedId]);

  if (!isMissing) return null;
  return (
    <Notice tone="transfer" message={t(`items.editor.missing.${field}`)}>
      <Button
        icon="add"
        variant="secondary"
        label={t('common.addAccount')}
        onPress={() => navigation.navigate('AccountEditor', {})}
      />
    </Notice>
  );
}

export function AccountFields({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectActiveAccounts);
  const flow = useInputValue(form, 'flow');
  const accountId = useInputValue(form, 'accountId');
  if (flow === 'transfer') {
    return (
      <>
        <AccountField form={form} name="accountId" label={t('items.editor.fromAccount')} />
        <AccountField form={form} name="toAccountId" label={t('items.editor.toAccount')} />
      </>
    );
  }
  const initialId = form.initialInput.accountId ?? accountId;
  if (accounts.length === 1 && accounts[0]?.id === initialId) return null;
  return <AccountField form={form} name="accountId" label={t('common.account')} />;
}
