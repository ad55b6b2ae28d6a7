import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, type Control, type Resolver, type UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Violation } from '../../domain/validation/violation';
import { describeViolation } from '../../i18n/describeViolation';
import { useFormat } from '../../i18n/format';
import {
  createFormSchema,
  type FieldName,
  type FormDefinition,
  type RawValues,
} from './formSchema';

/** The part of a form that its fields use. */
export interface FormFields<Input> {
  control: Control<RawValues>;
  initialInput: Partial<Input>;
  mountedFields: Set<string>;
  /** Called before each submit is validated, so that a control can commit pending text. */
  submitListeners: Set<() => void>;
  fromRawValue(field: string, rawValue: unknown): unknown;
  /** Revalidates every field while any shows an error, since the rules relate fields. */
  refreshErrors(): void;
  /** Sets a field from a domain value, as if the user had entered it. */
  setInput<Field extends FieldName<Input>>(field: Field, value: Input[Field] | undefined): void;
}

export interface EditorForm<Input, Result> extends FormFields<Input> {
  subscribe: UseFormSubscribe<RawValues>;
  /** Converts and checks the current values without showing errors. */
  evaluateInput(): { result: Partial<Result>; violations: Violation[] };
  /** Calls `onValid` with the result, or shows each error under its field. */
  submitForm(onValid: (result: Result) => void): void;

  hasUnsavedEdits(): boolean;
  markSaved(): void;
}

export function useEditorForm<Input, Result = Input>(
  definition: FormDefinition<Input, Result>,
): EditorForm<Input, Result> {
  const { t } = useTranslation();
  const [mountedFields] = useState(() => new Set<string>());
  const [submitListeners] = useState(() => new Set<() => void>());
  const { yupSchema, toRawValue, fromRawValue, evaluateValues } = createFormSchema(definition, {
    format: useFormat(),
    mountedFields,
    describeViolation: (violation) => describeViolation(t, violation),
  });

  function toRawValues(input: RawValues): RawValues {
    const fields = Object.keys({ ...definition.inputTypes, ...input });
    return Object.fromEntries(fields.map((field) => [field, toRawValue(field, input[field])]));
  }

  const [defaultValues] = useState(() => toRawValues(definition.initialInput));
  const savedValuesRef = useRef(defaultValues);
  const { control, getValues, getFieldState, setValue, trigger, handleSubmit, subscribe } = useForm(
    {
      defaultValues,
      reValidateMode: 'onSubmit',
      resolver: yupResolver(yupSchema) as Resolver<RawValues>,
    },
  );
  const evaluateInput = () => evaluateValues(getValues());

  function refreshErrors() {
    if (Array.from(mountedFields).some((field) => getFieldState(field).invalid)) void trigger();
  }

  return {
    control,
    initialInput: definition.initialInput,
    subscribe,
    refreshErrors,
    mountedFields,
    submitListeners,
    fromRawValue,
    evaluateInput,
    setInput(field, value) {
      const path: string = field;
      setValue(path, toRawValue(path, value), { shouldDirty: true });
      refreshErrors();
    },
    submitForm(onValid) {
      submitListeners.forEach((listener) => listener());
      void handleSubmit(() => onValid(evaluateInput().result as Result))();
    },

    hasUnsavedEdits: () =>
      Object.entries(getValues()).some(
        ([field, value]) => (value ?? null) !== (savedValuesRef.current[field] ?? null),
      ),
    markSaved() {
      savedValuesRef.current = getValues();
    },
  };
}
