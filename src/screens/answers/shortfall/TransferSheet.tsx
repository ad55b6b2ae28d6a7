import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { Notice } from '../../../components/ui/Notice';
import { RadioList } from '../../../components/ui/RadioList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { ShortfallFix } from '../../../engine/answers/shortfallFix';
import { useFormat } from '../../../i18n/format';
import { AnswerHeadline } from '../components/AnswerHeadline';
import { EstimateNote } from '../components/EstimateNote';
import { SaveAnswerButtons } from '../components/SaveAnswerButtons';
import { useAnswerSubtitle } from '../useAnswerSubtitle';
import { useSaveAnswer, type SaveDestination } from '../useSaveAnswer';
import { ShortfallFigures } from './ShortfallFigures';

interface TransferSheetProps {
  fix: ShortfallFix & { kind: 'transfer' };
  onClose(): void;
}

export function TransferSheet({ fix, onClose }: TransferSheetProps) {
  const { account, amount, breach, checkEnd, range, sources } = fix;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const saveAnswer = useSaveAnswer();
  const [sourceId, setSourceId] = useState<string>();
  const source = sources.find((each) => each.account.id === sourceId) ?? sources[0]!;

  function saveTransfer(destination: SaveDestination) {
    const name = t('answers.shortfall.transferName', { name: account.name });
    if (saveAnswer(destination, { items: [source.item], name })) onClose();
  }

  return (
    <Sheet
      title={t('answers.shortfall.title')}
      subtitle={useAnswerSubtitle(account.name)}
      onClose={onClose}
      footer={<SaveAnswerButtons onSave={saveTransfer} />}
    >
      <AnswerHeadline
        tone="transfer"
        figure={formatMoney(amount)}
        sentence={t(`answers.shortfall.transferSentence.${breach}`, {
          ...range,
          name: account.name,
          source: source.account.name,
        })}
      />
      <ShortfallFigures fix={fix} />
      {source.interestLost > 0 && (
        <ValueRow
          title={t('answers.shortfall.interestLost')}
          value={formatMoney(source.interestLost)}
        />
      )}
      <SectionHeader title={t('answers.shortfall.source')} />
      <RadioList
        label={t('answers.shortfall.source')}
        options={sources.map((each) => ({
          value: each.account.id,
          title: each.account.name,
          subtitle: t('answers.shortfall.sourceLowPoint', {
            amount: each.lowPoint.balance,
            date: checkEnd,
          }),
        }))}
        value={source.account.id}
        onChange={setSourceId}
      />
      <Notice message={t('answers.shortfall.reminder')} />
      <EstimateNote />
    </Sheet>
  );
}
