import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import type { SafeToSpend } from '../../../engine/answers/safeToSpend';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { selectViewedAccount } from '../../../state/selectors/viewSelectors';
import { AnswerHeadline } from '../components/AnswerHeadline';
import { EstimateNote } from '../components/EstimateNote';
import { SaveAnswerButtons } from '../components/SaveAnswerButtons';
import { useAnswerSubtitle } from '../useAnswerSubtitle';
import { useSaveAnswer, type SaveDestination } from '../useSaveAnswer';
import { describeSafeToSpend, listShortAccounts } from './describeSafeToSpend';
import { SafeToSpendDetails } from './SafeToSpendDetails';

function ShortAccountsNotice({ answer }: { answer: SafeToSpend }) {
  const { t } = useTranslation();
  const sentences: string[] = listShortAccounts(answer).map(({ account, surplus, limitingDate }) =>
    t('answers.safe.shortNotice', { name: account.name, amount: -surplus, date: limitingDate }),
  );
  if (sentences.length === 0) return null;
  if (answer.amount > 0) sentences.push(t('answers.safe.heldBackNotice'));
  return <Notice tone="warning" message={sentences.join(' ')} />;
}

export function SafeToSpendSheet({ answer, onClose }: { answer: SafeToSpend; onClose(): void }) {
  const { amount, accounts, items, range } = answer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const subtitle = useAnswerSubtitle(
    useAppSelector(selectViewedAccount)?.name ?? t('answers.safe.covered'),
  );
  const saveAnswer = useSaveAnswer();
  const sentenceKey = range.first > today ? 'laterSentence' : 'sentence';

  function saveSpending(destination: SaveDestination) {
    const scenarioName = t('answers.safe.scenarioName', { amount });
    if (saveAnswer(destination, { items, name: t('answers.safe.itemName'), scenarioName }))
      onClose();
  }

  function openCanIAfford() {
    onClose();
    navigation.navigate('CanIAfford');
  }

  return (
    <Sheet
      title={describeSafeToSpend(t, answer, today).title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <Button variant="tonal" label={t('answers.afford.title')} onPress={openCanIAfford} />
          {amount > 0 && (
            <SaveAnswerButtons
              isHypothetical
              newScenarioLabel={t('answers.safe.asScenario')}
              onSave={saveSpending}
            />
          )}
        </>
      }
    >
      <AnswerHeadline
        tone={amount > 0 ? 'positive' : 'neutral'}
        figure={useFormat().formatMoney(amount)}
        sentence={t(`answers.safe.${amount > 0 ? sentenceKey : 'nothingSentence'}`, { ...range })}
      />
      <ShortAccountsNotice answer={answer} />
      <SafeToSpendDetails accounts={accounts} />
      <EstimateNote />
    </Sheet>
  );
}
