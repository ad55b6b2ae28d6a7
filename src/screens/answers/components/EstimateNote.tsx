import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useStaleAccount } from '../useStaleAccount';

/** Closes an answer. It names the first of `accountIds` whose balance is out of date. */
export function EstimateNote({ accountIds }: { accountIds: readonly (string | undefined)[] }) {
  const { t } = useTranslation();
  const stale = useStaleAccount(accountIds);
  return (
    <>
      {stale && (
        <Notice
          tone="warning"
          message={t('answers.staleBalance', { name: stale.name, date: stale.balanceDate })}
        />
      )}
      <Text size={12} tone="secondary">
        {t('answers.estimate')}
      </Text>
    </>
  );
}
