import { useTranslation } from 'react-i18next';
import { ScreenScroll } from '../../components/layout/screenContent';
import { TabScreen } from '../shared/TabScreen';
import { ViewPickers } from '../shared/viewPickers';

export function CalendarScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Calendar')}>
      <ScreenScroll>
        <ViewPickers />
      </ScreenScroll>
    </TabScreen>
  );
}
