import { useTranslation } from 'react-i18next';
import { getCashflowTone } from '../../../components/ui/amountTones';
import { ListRow } from '../../../components/ui/ListRow';
import { findById } from '../../../domain/plan';
import type { Posting } from '../../../engine/accounts/postings';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan, selectToday } from '../../../state/selectors/planSelectors';
import { describePosting } from './describePosting';
import { useCategoryLookup } from '../categories/useCategoryLookup';

interface PostingRowProps {
  posting: Posting;
  showsDate?: boolean;
  showsAccount?: boolean;
  onPress?(): void;
}

/** One posting, as a row of a card or a sheet. One that does not move the balance says why. */
export function PostingRow({ posting, showsDate, showsAccount, onPress }: PostingRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatSignedMoney } = useFormat();
  const plan = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  const getCategory = useCategoryLookup();
  const { kind, source, accountId, date, amount, status } = posting;
  const { title, detail, icon, tone } = describePosting(t, posting, plan);
  const categoryId = kind !== 'transfer' && 'categoryId' in source ? source.categoryId : undefined;
  const category = categoryId === undefined ? undefined : getCategory(categoryId);
  const scenario = 'scenarioId' in source && findById(plan.scenarios, source.scenarioId);
  const subtitleParts = [
    showsDate && (date === today ? t('common.today') : formatDay(date)),
    detail,
    showsAccount && status !== 'internal' && findById(plan.accounts, accountId)?.name,
    scenario && t('items.scope.onlyIn', { name: scenario.name }),
  ];
  return (
    <ListRow
      icon={category?.icon ?? icon}
      color={category?.color}
      tone={tone}
      isFlat
      title={title}
      subtitle={subtitleParts.filter(Boolean).join(' · ') || undefined}
      value={status === 'internal' ? formatMoney(Math.abs(amount)) : formatSignedMoney(amount)}
      valueTone={status === 'counted' ? getCashflowTone(amount) : 'secondary'}
      valueCaption={status === 'counted' ? undefined : t(`posting.status.${status}`)}
      onPress={onPress}
    />
  );
}
