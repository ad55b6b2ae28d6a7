import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { listUpcomingRows } from '../../../engine/debtInsights/balances';
import { getLongRunProjection } from '../../../state/selectors/debtSelectors';
import type { DebtViewProps } from '../debtViewProps';
import { ScheduleHeader, ScheduleRow } from './scheduleRows';

const PREVIEW_ROW_COUNT = 12;

export function SchedulePreview({ projection, debtProjection: { debt } }: DebtViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = listUpcomingRows(getLongRunProjection(projection, debt));
  if (rows.length === 0) return null;
  return (
    <Card title={t('debts.schedule.title')} className="mt-1 gap-2 p-4">
      <ScheduleHeader />
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <ScheduleRow key={row.date} row={row} />
      ))}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="text"
          className="-mb-2"
          label={t('debts.schedule.seeAll', { count: rows.length })}
          onPress={() => navigation.navigate('DebtSchedule', { debtId: debt.id })}
        />
      )}
    </Card>
  );
}
