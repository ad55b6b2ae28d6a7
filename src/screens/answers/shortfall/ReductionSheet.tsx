import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { Notice } from '../../../components/ui/Notice';
import type { ShortfallFix } from '../../../engine/answers/shortfallFix';
import { useFormat } from '../../../i18n/format';
import { AnswerHeadline } from '../components/AnswerHeadline';
import { EstimateNote } from '../components/EstimateNote';
import { SaveAnswerButtons } from '../components/SaveAnswerButtons';
import { useAnswerSubtitle } from '../useAnswerSubtitle';
import { useSaveAnswer, type SaveDestination } from '../useSaveAnswer';
import { ShortfallFigures } from './ShortfallFigures';

interface ReductionSheetProps {
  fix: ShortfallFix & { kind: 'reduction' };
  onClose(): void;
}

export function ReductionSheet({ fix, onClose }: ReductionSheetProps) {
  const { account, amount, breach, item, range } = fix;
  const { t } = useTranslation();
  const saveAnswer = useSaveAnswer();

  function saveReduction(destination: SaveDestination) {
    const name = t('answers.shortfall.reductionName');
    const scenarioName = t('answers.shortfall.reductionOffer', { amount });
    if (saveAnswer(destination, { items: [item], name, scenarioName })) onClose();
  }

  return (
    <Sheet
      title={t('answers.shortfall.title')}
      subtitle={useAnswerSubtitle(account.name)}
      onClose={onClose}
      footer={<SaveAnswerButtons isHypothetical onSave={saveReduction} />}
    >
      <AnswerHeadline
        tone="warning"
        figure={useFormat().formatMoney(amount)}
        unit={t('answers.shortfall.lessAMonth')}
        sentence={t(`answers.shortfall.reductionSentence.${breach}`, {
          ...range,
          name: account.name,
        })}
      />
      <ShortfallFigures fix={fix} />
      <Notice message={t('answers.shortfall.noSource')} />
      <EstimateNote />
    </Sheet>
  );
}
