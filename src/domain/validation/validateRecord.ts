import { COLLECTIONS, toFieldValues, type FieldDefinition } from '../collections';
import type { CollectionName, RecordTypes } from '../plan';
import { CROSS_FIELD_RULES } from './crossFieldRules';
import { validateField } from './fieldRules';
import type { Violation } from './violation';

/** Checks each field of `candidate` against its definition in `fields`. */
export function validateFields(
  fields: Readonly<Record<string, FieldDefinition>>,
  candidate: object,
): Violation[] {
  const values = toFieldValues(candidate);
  const violations: Violation[] = [];
  for (const field in fields) {
    const violation = validateField(fields[field] as FieldDefinition, values[field]);
    if (violation) violations.push({ field, ...violation });
  }
  return violations;
}

/**
 * Checks `candidate` against all rules of its collection, returning at most one violation per
 * field. An empty result means that it is a valid record. Editors, loading and import all call it.
 */
export function validateRecord<Name extends CollectionName>(
  collection: Name,
  candidate: object,
): Violation[] {
  const violations = validateFields(COLLECTIONS[collection].fields, candidate);
  CROSS_FIELD_RULES[collection]?.(candidate as RecordTypes[Name]).forEach((result) => {
    if (!result) return;
    const isAlreadyExplained = violations.some(
      ({ field }) => field === result.field || field === result.params?.otherField,
    );
    if (!isAlreadyExplained) violations.push(result);
  });
  return violations;
}
