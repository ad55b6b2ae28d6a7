import { View } from 'react-native';
import { Figure, type FigureProps } from '../../../components/ui/Figure';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import type { BudgetCardDescription } from '../describeBudgetCard';

function FigureRow({ figures }: { figures: readonly FigureProps[] }) {
  return (
    <View className="flex-row gap-2">
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </View>
  );
}

/** The body of a budget's card, on the tab and on the detail screen. */
export function BudgetFigures({ description }: { description: BudgetCardDescription }) {
  const { totals, progress, outlook, caveat } = description;
  return (
    <>
      <FigureRow figures={totals} />
      <ProgressBar {...progress} />
      {outlook.length > 0 && <FigureRow figures={outlook} />}
      {caveat !== undefined && (
        <Text size={12} tone="secondary">
          {caveat}
        </Text>
      )}
    </>
  );
}
