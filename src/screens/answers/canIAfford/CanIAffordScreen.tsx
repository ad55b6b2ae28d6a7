import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { useInputValue } from '../../../components/forms/useField';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { assessPurchase } from '../../../engine/answers/affordability';
import type { Projection } from '../../../engine/projectPlan';
import { useAppSelector } from '../../../state/hooks';
import { selectViewedProjection } from '../../../state/selectors/forecastSelectors';
import { selectHorizon } from '../../../state/selectors/viewSelectors';
import { CheckInNotices } from '../../checkIn/CheckInNotices';
import type { ScreenProps } from '../../routes';
import { AnswerHeadline } from '../components/AnswerHeadline';
import { EstimateNote } from '../components/EstimateNote';
import { SaveAnswerButtons } from '../components/SaveAnswerButtons';
import { useAnswerSubtitle } from '../useAnswerSubtitle';
import { useOutdatedAccount } from '../useOutdatedAccount';
import { useSaveAnswer, type SaveDestination } from '../useSaveAnswer';
import { describeVerdict } from './describeVerdict';
import { MissingAnswer } from './MissingAnswer';
import { OutcomeCard } from './OutcomeCard';
import { PurchaseFields } from './PurchaseFields';
import { getChosenOutcome, StartChoices, type StartChoice } from './StartChoices';
import { usePurchaseForm } from './usePurchaseForm';

export function CanIAffordScreen({ navigation }: ScreenProps<'CanIAfford'>) {
  const { t } = useTranslation();
  const viewedProjection = useAppSelector(selectViewedProjection);
  // While the screen closes after a save, the viewed projection would count the purchase twice.
  const [projectionBeforeSave, setProjectionBeforeSave] = useState<Projection>();
  const projection = projectionBeforeSave ?? viewedProjection;
  const horizon = useAppSelector(selectHorizon);
  const saveAnswer = useSaveAnswer();
  const [choice, setChoice] = useState<StartChoice>('immediate');
  const form = usePurchaseForm();
  const purchase = useLiveResult(form, ['name']);
  const isOutdated = useOutdatedAccount([useInputValue(form, 'accountId')]) !== undefined;
  const answer = useMemo(
    () => (purchase && !isOutdated ? assessPurchase(projection, purchase, horizon) : undefined),
    [projection, purchase, horizon, isOutdated],
  );
  const outcome = answer && getChosenOutcome(answer, choice);
  const frequency = purchase?.frequency ?? 'once';

  function savePurchase(destination: SaveDestination) {
    // `answer` is throttled, so it can lag behind the fields.
    form.submitForm((submitted) => {
      const current = assessPurchase(projection, submitted, horizon);
      if (!current || !navigation.isFocused()) return;
      const items = [getChosenOutcome(current, choice).item];
      const name = submitted.name ?? t(`answers.afford.defaultNames.${submitted.frequency}`);
      if (!saveAnswer(destination, { items, name })) return;
      setProjectionBeforeSave(projection);
      navigation.goBack();
    });
  }

  return (
    <StackScreen title={t('answers.afford.title')} subtitle={useAnswerSubtitle()}>
      <ScreenScroll>
        <PurchaseFields form={form} />
        {isOutdated && <CheckInNotices />}
        {!isOutdated && !answer && <MissingAnswer form={form} purchase={purchase} />}
        {answer && outcome && (
          <>
            <AnswerHeadline {...describeVerdict(t, answer)} />
            <OutcomeCard answer={answer} outcome={outcome} />
            <Card title={t(`answers.afford.when.${frequency}`)}>
              <StartChoices
                label={t(`answers.afford.when.${frequency}`)}
                answer={answer}
                choice={choice}
                onChange={setChoice}
              />
              <TextField
                form={form}
                name="name"
                label={t('answers.afford.nameLabel')}
                placeholder={t(`answers.afford.defaultNames.${frequency}`)}
              />
            </Card>
            <Text size={13} tone="secondary" className="text-center">
              {t(`answers.afford.saves.${frequency}`, {
                amount: outcome.item.expected,
                date: outcome.item.start,
              })}
            </Text>
            <SaveAnswerButtons onSave={savePurchase} />
            <EstimateNote />
          </>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
