import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getBalanceTone } from '../../../components/ui/amountTones';
import type { IconCircleProps } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import type { Account } from '../../../domain/records';
import { useFormat } from '../../../i18n/format';

const ACCOUNT_STYLES: Record<Account['type'] | 'archived', IconCircleProps> = {
  current: { icon: 'wallet-outline', tone: 'positive' },
  savings: { icon: 'umbrella-outline', tone: 'transfer' },
  credit: { icon: 'card-outline', tone: 'warning' },
  cash: { icon: 'cash-outline', tone: 'scenario' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
};

function describeAccount(t: TFunction, account: Account): string {
  const type = t(`accounts.types.${account.type}`);
  if (account.archived) return t('accounts.archived', { type });
  return account.includeInCombined ? type : t('accounts.excluded', { type });
}

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...ACCOUNT_STYLES[account.archived ? 'archived' : account.type]}
      title={account.name}
      subtitle={describeAccount(t, account)}
      value={useFormat().formatMoney(account.balance)}
      valueTone={getBalanceTone(account.balance)}
      valueCaption={t('common.onDate', { date: account.balanceDate })}
      onPress={() => navigation.navigate('AccountEditor', { accountId: account.id })}
    />
  );
}
