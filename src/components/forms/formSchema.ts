import { mixed, object, ValidationError } from 'yup';
import type { Violation } from '../../domain/validation/violation';
import type { Format } from '../../i18n/format';
import { formatInputText, InvalidInput, parseInputText, type InputType } from './inputText';

/** What react-hook-form holds: text for typed fields, and the value itself (or null) for others. */
export type RawValues = Record<string, unknown>;

export type FieldName<Input> = keyof Input & string;

/** `Input` has one property per control, in domain types. `Result` is what Save produces. */
export interface FormDefinition<Input, Result> {
  /** The fields that are typed as text. Any other field holds its value directly. */
  inputTypes: { readonly [Field in keyof Input]?: InputType };
  initialInput: Partial<Input>;
  /** Blank and unconvertible fields are undefined in `input`. Omit it if `Result` is `Input`. */
  buildResult?(input: Partial<Input>): Partial<Result>;
  /** An empty list means that `result` is a complete `Result`. Fields are named as in `Input`. */
  validateResult(result: Partial<Result>, input: Partial<Input>): Violation[];
}

interface SchemaEnvironment {
  format: Format;
  /** Unconvertible text counts only in a field that the form currently shows. */
  mountedFields: ReadonlySet<string>;
  describeViolation(violation: Violation): string;
}

/** The one adapter between typed text, yup and the domain's rules. */
export function createFormSchema<Input, Result>(
  definition: FormDefinition<Input, Result>,
  { format, mountedFields, describeViolation }: SchemaEnvironment,
) {
  const inputTypes: Partial<Record<string, InputType>> = definition.inputTypes;

  function toRawValue(field: string, value: unknown): unknown {
    const type = inputTypes[field];
    // react-hook-form replaces undefined with the field's default value.
    return type ? formatInputText(type, value, format) : (value ?? null);
  }

  function fromRawValue(field: string, rawValue: unknown): unknown {
    const type = inputTypes[field];
    return type ? parseInputText(type, String(rawValue ?? ''), format) : (rawValue ?? undefined);
  }

  function evaluateConverted(converted: RawValues) {
    const violations: Violation[] = [];
    const values: RawValues = {};
    for (const [field, value] of Object.entries(converted)) {
      if (!(value instanceof InvalidInput)) values[field] = value ?? undefined;
      else if (mountedFields.has(field)) violations.push({ field, reason: value.reason });
    }
    const input = values as Partial<Input>;
    const result = definition.buildResult?.(input) ?? (values as Partial<Result>);
    return { result, violations: violations.concat(definition.validateResult(result, input)) };
  }

  const conversions = Object.keys(inputTypes).map(
    (field) => [field, mixed().transform((text: unknown) => fromRawValue(field, text))] as const,
  );
  const yupSchema = object(Object.fromEntries(conversions)).test('rules', (converted) => {
    const errors = evaluateConverted(converted).violations.map(
      (violation) => new ValidationError(describeViolation(violation), undefined, violation.field),
    );
    return errors.length === 0 || new ValidationError(errors);
  });

  return {
    yupSchema,
    toRawValue,
    fromRawValue,
    evaluateValues: (rawValues: RawValues) => evaluateConverted(yupSchema.cast(rawValues)),
  };
}
