import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { ShortfallFix } from '../../../engine/answers/shortfallFix';
import { useFormat } from '../../../i18n/format';

export function ShortfallFigures({ fix }: { fix: ShortfallFix }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <ValueRow
        title={t('answers.shortfall.lowPoint')}
        value={t('answers.amountOnDate', { ...fix.lowPoint })}
        valueTone="negative"
      />
      {fix.account.overdraftApr !== undefined && (
        <ValueRow
          title={t('answers.shortfall.interestSaved', { date: fix.checkEnd })}
          value={formatMoney(fix.interestSaved)}
        />
      )}
    </>
  );
}
