import { useTranslation } from 'react-i18next';
import { ScreenScroll } from '../../components/layout/screenContent';
import { TabScreen } from '../shared/TabScreen';
import { ViewPickers } from '../shared/viewPickers';

export function ItemsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Items')}>
      <ScreenScroll>
        <ViewPickers />
      </ScreenScroll>
    </TabScreen>
  );
}
