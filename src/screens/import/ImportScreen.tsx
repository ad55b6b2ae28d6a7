import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLLECTION_NAMES } from '../../domain/collections';
import type { Plan } from '../../domain/plan';
import { useAppSelector } from '../../state/hooks';
import { selectPlan } from '../../state/selectors/planSelectors';
import type { ScreenProps } from '../routes';
import { usePlanEditor } from '../shared/usePlanEditor';
import { ChooseStage } from './components/ChooseStage';
import { PreviewStage } from './components/PreviewStage';
import { ProgressStage } from './components/ProgressStage';
import { QuestionStage } from './components/QuestionStage';
import { useImportFile } from './useImportFile';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const applyEdit = usePlanEditor();
  const currentPlan = useAppSelector(selectPlan);
  // Holds the preview still while the screen animates out after the import.
  const [planBeforeImport, setPlanBeforeImport] = useState<Plan>();
  const plan = planBeforeImport ?? currentPlan;
  const { stage, fileName, chooseFile, answerQuestions, cancelImport } = useImportFile(plan);
  const header = { title: t('csvImport.title'), subtitle: fileName };
  const headerWithAction = {
    ...header,
    action: {
      icon: 'folder-open-outline',
      label: t('csvImport.chooseAnother'),
      onPress: chooseFile,
    },
  } as const;

  function applyImport(importedPlan: Plan) {
    if (planBeforeImport) return;
    if (!applyEdit(() => importedPlan, { message: t('csvImport.done'), isUndoable: true })) return;
    setPlanBeforeImport(plan);
    navigation.popTo('Tabs', { screen: 'Forecast' });
  }

  switch (stage.status) {
    case 'idle':
      return <ChooseStage header={header} onChoose={chooseFile} />;
    case 'refused':
      return <ChooseStage header={header} refusal={stage.refusal} onChoose={chooseFile} />;
    case 'opening':
      return <ProgressStage header={header} onCancel={cancelImport} />;
    case 'checking':
      return <ProgressStage header={header} progress={stage.progress} onCancel={cancelImport} />;
    case 'ambiguous':
      return (
        <QuestionStage
          header={headerWithAction}
          questions={stage.questions}
          onAnswer={answerQuestions}
        />
      );
    case 'ready':
      return (
        <PreviewStage
          header={headerWithAction}
          prepared={stage}
          hasModeChoice={COLLECTION_NAMES.some((collection) => plan[collection].length > 0)}
          onConfirm={applyImport}
        />
      );
  }
}
