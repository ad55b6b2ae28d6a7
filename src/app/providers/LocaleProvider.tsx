import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getDayParts } from '../../domain/day';
import { createTranslator } from '../../i18n/createTranslator';
import { createFormat, FormatContext } from '../../i18n/format';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../state/hooks';

export function LocaleProvider({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const currency = useAppSelector((state) => state.plan.settings.currency);
  const weekStart = useAppSelector((state) => state.plan.settings.weekStart);
  const currentYear = useAppSelector((state) => getDayParts(state.today).year);
  const format = useMemo(
    () => createFormat({ locale, currency, weekStart, currentYear }),
    [locale, currency, weekStart, currentYear],
  );
  const translator = useMemo(() => createTranslator(format), [format]);

  return (
    <FormatContext value={format}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </FormatContext>
  );
}
