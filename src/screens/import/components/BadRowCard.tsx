import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { BadRow } from '../../../csv/badRow';
import { createExcerpt, describeProblem } from '../csvMessages';

export const BadRowCard = memo(function BadRowCard({ line, cells, problems }: BadRow) {
  const { t } = useTranslation();
  const title = t('csvImport.line', { line });
  const name = createExcerpt(cells.name ?? cells.note ?? cells.id ?? '');
  const details = problems.map((problem) => {
    const { column } = problem;
    const text = cells[column];
    const cell = text
      ? t('csvImport.columnWithText', { column, text: createExcerpt(text) })
      : t('csvImport.column', { column });
    return [cell, describeProblem(t, problem)] as const;
  });
  return (
    <Card className="p-3">
      <RowContainer labelParts={[title, name, ...details.flat()]} className="gap-1.5">
        <View className="flex-row gap-2">
          <Text size={14} weight="bold" tone="warning">
            {title}
          </Text>
          <Text size={14} weight="medium" numberOfLines={1} className="flex-1">
            {name}
          </Text>
        </View>
        {details.map(([cell, reason]) => (
          <View key={cell}>
            <Text size={13} tone="secondary">
              {cell}
            </Text>
            <Text size={14}>{reason}</Text>
          </View>
        ))}
      </RowContainer>
    </Card>
  );
});
