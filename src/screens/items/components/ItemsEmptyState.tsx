import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { IconName } from '../../../components/ui/Icon';
import type { Item } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { selectHasActiveAccounts } from '../../../state/selectors/planSelectors';

const KIND_ICONS: Record<Item['kind'], IconName> = {
  recurring: 'repeat-outline',
  oneoff: 'calendar-number-outline',
  transfer: 'swap-horizontal-outline',
};

export function ItemsEmptyState({ kind, hasQuery }: { kind: Item['kind']; hasQuery: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAccounts = useAppSelector(selectHasActiveAccounts);
  if (hasQuery) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('items.list.noMatchTitle')}
        message={t('items.list.noMatchMessage')}
      />
    );
  }
  if (!hasAccounts) {
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('items.list.noAccountTitle')}
        message={t('items.list.noAccountMessage')}
        action={{
          label: t('common.addAccount'),
          onPress: () => navigation.navigate('AccountEditor', {}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={KIND_ICONS[kind]}
      title={t(`items.list.empty.${kind}.title`)}
      message={t(`items.list.empty.${kind}.message`)}
      action={{
        label: t(`items.list.empty.${kind}.action`),
        onPress: () => navigation.navigate('ItemEditor', { initialFields: { kind } }),
      }}
    />
  );
}
