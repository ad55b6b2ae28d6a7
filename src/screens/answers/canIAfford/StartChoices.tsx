import { useTranslation } from 'react-i18next';
import { RadioList } from '../../../components/ui/RadioList';
import { Text } from '../../../components/ui/Text';
import type { Affordability } from '../../../engine/answers/affordability';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';

const START_CHOICES = ['immediate', 'expected', 'worst'] as const;
export type StartChoice = (typeof START_CHOICES)[number];

export function getChosenOutcome(answer: Affordability, choice: StartChoice) {
  return answer[choice] ?? answer.expected ?? answer.immediate;
}

interface StartChoicesProps {
  label: string;
  answer: Affordability;
  choice: StartChoice;
  onChange(choice: StartChoice): void;
}

export function StartChoices({ label, answer, choice, onChange }: StartChoicesProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useAppSelector(selectToday);
  // Where choices share a date, the last one describes it best.
  const choiceByDate = new Map(
    START_CHOICES.flatMap((each) =>
      answer[each] ? [[answer[each].range.first, each] as const] : [],
    ),
  );
  return (
    <>
      <RadioList
        label={label}
        options={Array.from(choiceByDate, ([date, each]) => ({
          value: date,
          title: date === today ? t('common.today') : formatDay(date),
          subtitle: t(`answers.afford.choices.${each}`),
        }))}
        value={getChosenOutcome(answer, choice).range.first}
        onChange={(date) =>
          onChange(START_CHOICES.find((each) => answer[each]?.range.first === date)!)
        }
      />
      {answer.expected && !answer.worst && (
        <Text size={13} tone="secondary">
          {t('answers.afford.noWorstDate', { date: answer.searchEnd })}
        </Text>
      )}
    </>
  );
}
