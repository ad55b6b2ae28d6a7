import { useTranslation } from 'react-i18next';
import { getCashflowTone } from '../../components/ui/amountTones';
import { ListRow } from '../../components/ui/ListRow';
import { findById } from '../../domain/plan';
import type { Posting } from '../../engine/accounts/postings';
import { useFormat } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import { selectPlan } from '../../state/selectors/planSelectors';
import { describePosting } from './describePosting';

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
  const { source, accountId, date, amount, status } = posting;
  const { title, detail, ...iconProps } = describePosting(t, posting, plan);
  const scenario = 'scenarioId' in source && findById(plan.scenarios, source.scenarioId);
  const subtitleParts = [
    showsDate && formatDay(date),
    detail,
    showsAccount && status !== 'internal' && findById(plan.accounts, accountId)?.name,
    scenario && t('posting.scenarioOnly', { name: scenario.name }),
  ];
  return (
    <ListRow
      {...iconProps}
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
