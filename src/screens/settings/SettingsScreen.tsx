import { useTranslation } from 'react-i18next';
import { ScreenScroll } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { DataSection } from './components/DataSection';
import { EraseSection } from './components/EraseSection';
import { PlanSection } from './components/PlanSection';
import { PreferencesSection } from './components/PreferencesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.settings')}>
      <ScreenScroll>
        <PlanSection />
        <PreferencesSection />
        <DataSection />
        <Card title={t('settings.sections.about')} className="gap-2 p-4">
          <Text size={14}>{t('common.disclaimer')}</Text>
          <Text size={14} tone="secondary">
            {t('settings.privacy')}
          </Text>
        </Card>
        <EraseSection />
      </ScreenScroll>
    </StackScreen>
  );
}
