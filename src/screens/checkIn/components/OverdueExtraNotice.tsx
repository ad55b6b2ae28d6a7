import { useTranslation } from 'react-i18next';
import { saveRecord } from '../../../domain/edits/saveRecords';
import type { PendingExtra } from '../../../engine/checkIn/pendingExtras';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { QuestionNotice } from './QuestionNotice';

export function OverdueExtraNotice({ extra, onPaid }: { extra: PendingExtra; onPaid(): void }) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const { event, debt, amount, paymentDate } = extra;

  function postponeExtra() {
    applyEdit(saveRecord('debtEvents', { ...event, date: paymentDate }), {
      message: t('checkIn.extra.postponed', { date: paymentDate }),
      isUndoable: true,
    });
  }

  return (
    <QuestionNotice
      title={t('checkIn.extra.title')}
      message={t('checkIn.extra.message', {
        amount,
        name: debt.name,
        date: event.date,
        paymentDate,
      })}
      accept={{ label: t('checkIn.extra.paid'), onPress: onPaid }}
      decline={{ label: t('checkIn.extra.notPaid'), onPress: postponeExtra }}
    />
  );
}
