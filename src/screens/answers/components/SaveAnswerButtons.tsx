import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useAppSelector } from '../../../state/hooks';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';
import type { SaveDestination } from '../useSaveAnswer';

interface SaveAnswerButtonsProps {
  /** Keeps an answer that is not a real payment out of the baseline. */
  isHypothetical?: boolean;
  newScenarioLabel?: string;
  isDisabled?: boolean;
  onSave(destination: SaveDestination): void;
}

/** An answer for a scenario holds only there, so that scenario is its only destination. */
export function SaveAnswerButtons(props: SaveAnswerButtonsProps) {
  const { isHypothetical, newScenarioLabel, isDisabled, onSave } = props;
  const { t } = useTranslation();
  const scenario = useAppSelector(selectViewedScenario);
  return (
    <View className="flex-row flex-wrap gap-2">
      {!scenario && (
        <Button
          variant="secondary"
          className="grow"
          label={newScenarioLabel ?? t('answers.save.asScenario')}
          isDisabled={isDisabled}
          onPress={() => onSave('newScenario')}
        />
      )}
      {(scenario || !isHypothetical) && (
        <Button
          className="shrink grow"
          label={
            scenario
              ? t('answers.save.toScenario', { name: scenario.name })
              : t('answers.save.toPlan')
          }
          isDisabled={isDisabled}
          onPress={() => onSave('viewed')}
        />
      )}
    </View>
  );
}
