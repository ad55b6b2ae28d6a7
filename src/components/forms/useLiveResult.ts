import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';
import { useLatest } from '../hooks/useLatest';
import type { FieldName } from './formSchema';
import type { EditorForm } from './useEditorForm';

const PREVIEW_INTERVAL_MS = 200;

/**
 * Returns what Save would produce, or undefined while the form is invalid. Updates are throttled,
 * so the caller can recompute a forecast from it. Errors in `ignoredFields` do not block it.
 */
export function useLiveResult<Input, Result>(
  form: EditorForm<Input, Result>,
  ignoredFields: readonly FieldName<Input>[] = [],
): Result | undefined {
  function readResult(): Result | undefined {
    const { result, violations } = form.evaluateInput();
    const isValid = violations.every(({ field }) => ignoredFields.some((name) => name === field));
    return isValid ? (result as Result) : undefined;
  }

  const [result, setResult] = useState(readResult);
  const readResultRef = useLatest(readResult);
  const { subscribe } = form;
  useEffect(() => {
    const callback = throttle(() => setResult(readResultRef.current()), PREVIEW_INTERVAL_MS, {
      leading: false,
    });
    const unsubscribe = subscribe({ formState: { values: true }, callback });
    return () => {
      unsubscribe();
      callback.cancel();
    };
  }, [subscribe, readResultRef]);
  return result;
}
