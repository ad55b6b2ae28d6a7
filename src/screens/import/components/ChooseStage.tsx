import { useTranslation } from 'react-i18next';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import type { Refusal } from '../../../csv/refusal';
import { describeRefusal } from '../csvMessages';
import type { StageProps } from './stageProps';

interface ChooseStageProps extends StageProps {
  /** Why the previous file was refused. */
  refusal?: Refusal;
  onChoose(): void;
}

export function ChooseStage({ header, refusal, onChoose }: ChooseStageProps) {
  const { t } = useTranslation();
  const label = t(refusal ? 'csvImport.chooseAnother' : 'csvImport.choose');
  return (
    <StackScreen
      {...header}
      footer={<Button icon="folder-open-outline" label={label} onPress={onChoose} />}
    >
      <ScreenScroll>
        {refusal ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="negative"
            title={t('csvImport.refusedTitle')}
            message={describeRefusal(t, refusal)}
          />
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('csvImport.introTitle')}
            message={t('csvImport.introMessage')}
          />
        )}
        <Notice
          icon="shield-checkmark-outline"
          message={t(refusal ? 'csvImport.refusedNotice' : 'csvImport.introNotice')}
        />
      </ScreenScroll>
    </StackScreen>
  );
}
