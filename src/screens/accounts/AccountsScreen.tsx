import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { compareArchivedLast } from '../../domain/ordering';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { AccountRow } from './components/AccountRow';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const accounts = useAppSelector((state) => state.plan.accounts);
  return (
    <StackScreen
      title={t('accounts.title')}
      footer={
        <Button
          icon="add"
          label={t('accounts.add')}
          onPress={() => navigation.navigate('AccountEditor', {})}
        />
      }
    >
      <ScreenList
        data={[...accounts].sort(compareArchivedLast)}
        renderItem={({ item }) => <AccountRow account={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="wallet-outline"
            title={t('accounts.emptyTitle')}
            message={t('accounts.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
