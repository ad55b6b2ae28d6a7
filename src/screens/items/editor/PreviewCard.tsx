import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBalanceTone } from '../../../components/ui/amountTones';
import { Card } from '../../../components/ui/Card';
import { FittedText } from '../../../components/ui/FittedText';
import { ListRow } from '../../../components/ui/ListRow';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { getWeekday } from '../../../domain/day';
import type { Item } from '../../../domain/records';
import type { UpcomingOccurrence } from '../../../engine/items/itemStatus';
import type { ItemPreview } from '../../../engine/items/previewItem';
import { useFormat } from '../../../i18n/format';
import { useScenarioName } from '../../shared/scenarioName';
import { describeSchedule } from '../describeSchedule';

interface PreviewCardProps {
  item: Item;
  preview: ItemPreview;
  /** The scenario under which `preview` was computed. */
  scenarioId: string | undefined;
}

function DateTile({ occurrence }: { occurrence: UpcomingOccurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const weekday = format.formatShortWeekday(getWeekday(occurrence.date));
  const date = format.formatDay(occurrence.date);
  const amount = occurrence.isSettled
    ? t('items.status.settled')
    : format.formatMoney(occurrence.expected);
  return (
    <RowContainer
      labelParts={[weekday, date, amount]}
      className="flex-1 items-center rounded-control bg-inset px-1 py-2"
    >
      <Text size={12} tone="secondary">
        {weekday}
      </Text>
      <FittedText capacity={10} weight="bold">
        {date}
      </FittedText>
      <FittedText capacity={12} size={13} tone="secondary">
        {amount}
      </FittedText>
    </RowContainer>
  );
}

function LowPointRow({ preview, scenarioId }: Omit<PreviewCardProps, 'item'>) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const scenario = useScenarioName(scenarioId);
  const { account, last, lowPoint, previousLowPoint } = preview;
  if (!account || !lowPoint || !previousLowPoint) return null;
  const isUnchanged = previousLowPoint.balance === lowPoint.balance;
  return (
    <View className="gap-1">
      <ListRow
        isFlat
        icon="trending-down-outline"
        tone={lowPoint.balance < 0 ? 'negative' : 'positive'}
        title={t('common.lowestBalance')}
        subtitle={formatDay(lowPoint.date)}
        value={formatMoney(lowPoint.balance)}
        valueTone={getBalanceTone(lowPoint.balance)}
        valueCaption={
          isUnchanged
            ? t('items.preview.unchanged')
            : t('items.preview.was', { ...previousLowPoint })
        }
      />
      <Text size={12} tone="secondary">
        {scenario === undefined
          ? t('items.preview.span', { name: account.name, last })
          : t('items.preview.scenarioSpan', { name: account.name, last, scenario })}
      </Text>
    </View>
  );
}

export function PreviewCard({ item, preview, scenarioId }: PreviewCardProps) {
  const { t } = useTranslation();
  const schedule = describeSchedule(t, useFormat(), item);
  return (
    <Card>
      <Text role="heading" weight="bold">
        {item.end === undefined ? schedule : t('schedules.until', { schedule, end: item.end })}
      </Text>
      {preview.occurrences.length === 0 ? (
        <Text size={14} tone="warning">
          {t('items.preview.noDates')}
        </Text>
      ) : (
        <View className="flex-row gap-2">
          {preview.occurrences.map((occurrence, index) => (
            <DateTile key={index} occurrence={occurrence} />
          ))}
        </View>
      )}
      <LowPointRow preview={preview} scenarioId={scenarioId} />
    </Card>
  );
}
