import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Day } from '../../../domain/day';
import type { TargetSaving } from '../../../engine/answers/targetSaving';
import { useFormat } from '../../../i18n/format';
import { AnswerHeadline } from '../components/AnswerHeadline';

export function TargetResult({ saving, deadline }: { saving: TargetSaving; deadline: Day }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (saving.status === 'outOfRange') {
    return (
      <Notice tone="warning" message={t('answers.target.outOfRange', { ...saving.allowedDays })} />
    );
  }
  const { balance } = saving;
  if (saving.status === 'onTrack') {
    return (
      <AnswerHeadline
        tone="positive"
        icon="checkmark-circle-outline"
        figure={t('answers.target.onTrack')}
        sentence={t('answers.target.onTrackSentence', { balance, deadline })}
      />
    );
  }

  const { item, paymentCount, sourceShortfall } = saving;
  return (
    <>
      <AnswerHeadline
        tone="transfer"
        figure={formatMoney(item.expected)}
        unit={t('answers.target.moreAMonth')}
        sentence={t('answers.target.sentence', {
          count: paymentCount,
          start: item.start,
          deadline,
        })}
      />
      <ValueRow title={t('answers.target.balance')} value={formatMoney(balance)} />
      {sourceShortfall && (
        <Notice
          tone="warning"
          message={t('answers.target.sourceShort', {
            name: sourceShortfall.account.name,
            date: sourceShortfall.date,
          })}
        />
      )}
    </>
  );
}
