import { useTranslation } from 'react-i18next';
import { saveSettings } from '../../../domain/edits/saveRecords';
import { HORIZONS, type Horizon } from '../../../domain/horizon';
import { THEME_CHOICES } from '../../../domain/preferences';
import { useFormat } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferencesChanged } from '../../../state/slices/preferencesSlice';
import { viewChanged } from '../../../state/slices/viewSlice';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { ChoiceRow } from './ChoiceRow';
import { CurrencyRow } from './CurrencyRow';
import { SettingsCard } from './SettingsCard';

const WEEK_STARTS = [1, 2, 3, 4, 5, 6, 0];

export function PreferencesSection() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const dispatch = useAppDispatch();
  const applyEdit = usePlanEditor();
  const settings = useAppSelector((state) => state.plan.settings);
  const themeChoice = useAppSelector((state) => state.preferences.theme);

  function saveHorizon(defaultHorizon: Horizon) {
    applyEdit(saveSettings({ defaultHorizon }));
    // A horizon chosen on Forecast would hide the new default until the next launch.
    dispatch(viewChanged({ horizon: undefined }));
  }

  return (
    <SettingsCard title={t('settings.sections.preferences')}>
      <CurrencyRow
        currency={settings.currency}
        onChange={(currency) => applyEdit(saveSettings({ currency }))}
      />
      <ChoiceRow
        icon="calendar-outline"
        label={t('settings.weekStart')}
        options={WEEK_STARTS.map((value) => ({ value, title: formatWeekday(value) }))}
        value={settings.weekStart}
        onChange={(weekStart) => applyEdit(saveSettings({ weekStart }))}
      />
      <ChoiceRow
        icon="analytics-outline"
        label={t('settings.defaultHorizon')}
        hint={t('settings.defaultHorizonHint')}
        options={HORIZONS.map((value) => ({ value, title: t(`common.horizons.${value}`) }))}
        value={settings.defaultHorizon}
        onChange={saveHorizon}
      />
      <ChoiceRow
        icon="contrast-outline"
        label={t('settings.theme')}
        options={THEME_CHOICES.map((value) => ({ value, title: t(`settings.themes.${value}`) }))}
        value={themeChoice}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
    </SettingsCard>
  );
}
