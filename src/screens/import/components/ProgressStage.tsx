import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import type { StageProps } from './stageProps';

interface ProgressStageProps extends StageProps {
  /** From 0 to 1, or undefined until the file has been opened. */
  progress?: number;
  onCancel(): void;
}

export function ProgressStage({ header, progress, onCancel }: ProgressStageProps) {
  const { t } = useTranslation();
  const title = t(progress === undefined ? 'csvImport.opening' : 'csvImport.checking');
  return (
    <StackScreen
      {...header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <ScreenScroll>
        <EmptyState icon="hourglass-outline" title={title}>
          <View className="mt-2 self-stretch">
            <ProgressBar label={title} fraction={progress ?? 0} />
          </View>
        </EmptyState>
      </ScreenScroll>
    </StackScreen>
  );
}
