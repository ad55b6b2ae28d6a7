import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { RadioList } from '../../../components/ui/RadioList';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useAppSelector } from '../../../state/hooks';
import { selectLockMode } from '../../../state/selectors/lockSelectors';
import { LOCK_MODES, type LockMode } from '../../../state/slices/lockSlice';
import type { Biometry } from '../hooks/useBiometry';
import type { LockRequest } from './LockChangeSteps';

interface LockOptionsProps {
  biometry: Biometry;
  /** Why the last change did not apply. */
  error?: string;
  onRequest(request: LockRequest): void;
}

export function LockOptions({ biometry, error, onRequest }: LockOptionsProps) {
  const { t } = useTranslation();
  const currentMode = useAppSelector(selectLockMode);
  useAnnouncement(error);

  function buildOption(mode: LockMode) {
    const isDisabled = mode === 'biometric' && !biometry.isAvailable;
    return {
      value: mode,
      title: t(mode === 'biometric' ? `lock.biometry.${biometry.type}.name` : `lock.modes.${mode}`),
      subtitle: t(`lock.settings.hints.${isDisabled ? 'unavailable' : mode}`),
      isDisabled,
    };
  }

  return (
    <ScreenScroll>
      {error !== undefined && <Notice tone="negative" message={error} />}
      <Card title={t('lock.settings.heading')}>
        <Text size={14} tone="secondary" className="-mt-2">
          {t('lock.settings.explanation')}
        </Text>
        <RadioList
          label={t('lock.title')}
          options={LOCK_MODES.map(buildOption)}
          value={currentMode}
          onChange={(mode) => mode !== currentMode && onRequest(mode)}
        />
      </Card>
      {currentMode !== 'off' && (
        <Card className="gap-1 px-4 py-2">
          <ValueRow
            icon="keypad-outline"
            title={t('lock.settings.changePin')}
            onPress={() => onRequest('changePin')}
          />
          {currentMode === 'biometric' && biometry.isAvailable && (
            <ValueRow
              icon={biometry.icon}
              title={t(`lock.biometry.${biometry.type}.setUpAgain`)}
              subtitle={t('lock.settings.setUpAgainHint')}
              onPress={() => onRequest('biometric')}
            />
          )}
        </Card>
      )}
      <Notice
        tone="warning"
        title={t('lock.settings.warningTitle')}
        message={t('lock.settings.warning')}
      />
    </ScreenScroll>
  );
}
