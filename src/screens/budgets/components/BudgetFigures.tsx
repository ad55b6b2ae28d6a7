import { FigureRow } from '../../../components/ui/FigureRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import type { BudgetCardDescription } from '../describeBudgetCard';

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
