import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import type { Account } from '../../../domain/records';

export function AccountHeading({ account: { name, archived } }: { account: Account }) {
  const { t } = useTranslation();
  return <SectionHeader title={archived ? t('common.archivedName', { name }) : name} />;
}
