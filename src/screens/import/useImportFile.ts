import { useMemo, useState } from 'react';
import { prepareImport, type PrepareResult } from '../../csv/prepareImport';
import type { Conventions } from '../../csv/reading/parseCell';
import { MAX_FILE_BYTES } from '../../csv/refusal';
import type { Plan } from '../../domain/plan';
import type { PickResult } from '../../services/files';
import { useServices } from '../../services/services';
import { useSteps } from './useSteps';

type Selection = PickResult | { status: 'opening' } | { status: 'unreadable' };

type ImportStage =
  { status: 'idle' | 'opening' } | { status: 'checking'; progress: number } | PrepareResult;

const NO_SELECTION: Selection = { status: 'cancelled' };

function getStage(selection: Selection, step: IteratorResult<number, PrepareResult>): ImportStage {
  switch (selection.status) {
    case 'cancelled':
      return { status: 'idle' };
    case 'opening':
      return selection;
    case 'read':
      return step.done ? step.value : { status: 'checking', progress: step.value };
    default:
      return { status: 'refused', refusal: { reason: selection.status } };
  }
}

/** Takes a file from the document dialog to its previews, which it keeps current with `plan`. */
export function useImportFile(plan: Plan) {
  const { files } = useServices();
  const [selection, setSelection] = useState<Selection>(NO_SELECTION);
  const [answers, setAnswers] = useState<Partial<Conventions>>({});
  const text = selection.status === 'read' ? selection.text : undefined;
  const createSteps = useMemo(
    () => (text === undefined ? undefined : () => prepareImport(text, plan, answers)),
    [text, plan, answers],
  );

  async function chooseFile() {
    const pending: Selection = { status: 'opening' };
    setSelection(pending);
    setAnswers({});
    const picked = await files
      .pickFile(MAX_FILE_BYTES)
      .catch((): Selection => ({ status: 'unreadable' }));
    // The user may have cancelled while a slow provider delivered the file.
    setSelection((current) => (current === pending ? picked : current));
  }

  return {
    stage: getStage(selection, useSteps(createSteps)),
    fileName: 'name' in selection ? selection.name : undefined,
    chooseFile,
    answerQuestions: setAnswers,
    cancelImport: () => setSelection(NO_SELECTION),
  };
}
