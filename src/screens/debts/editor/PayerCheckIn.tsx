import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import type { Account } from '../../../domain/records';
import { CheckInSheet } from '../../checkIn/CheckInSheet';

/** Explains why the balance of the paying `account` comes first, and then asks for it. */
export function PayerCheckIn({ account, onClose }: { account: Account; onClose(): void }) {
  const { t } = useTranslation();
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  if (isCheckingIn) return <CheckInSheet accountId={account.id} onClose={onClose} />;
  return (
    <Dialog
      icon="wallet-outline"
      title={t('debtEditor.payer.title', { name: account.name })}
      message={t('debtEditor.payer.message', { date: account.balanceDate })}
      actions={[{ label: t('checkIn.update'), onPress: () => setIsCheckingIn(true) }]}
      onCancel={onClose}
    />
  );
}
