import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAccounts } from '../../state/selectors/planSelectors';
import { selectDefaultAccountId } from '../../state/selectors/viewSelectors';
import { CheckInSheet } from './CheckInSheet';

export function UpdateBalanceButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const accountId = useAppSelector(selectDefaultAccountId);
  const hasStartedAccount = useAppSelector((state) =>
    selectActiveAccounts(state).some((account) => account.balanceDate <= state.today),
  );
  if (!hasStartedAccount) return null;
  return (
    <>
      <Chip
        icon="refresh-outline"
        label={t('checkIn.updateShort')}
        accessibilityLabel={t('checkIn.update')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CheckInSheet accountId={accountId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
