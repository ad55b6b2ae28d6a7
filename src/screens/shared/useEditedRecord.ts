import { useState } from 'react';
import { findById, type CollectionName, type Collections } from '../../domain/plan';
import { createId } from '../../state/createId';
import { useAppStore } from '../../state/hooks';

/**
 * Returns the record that an editor opened with, or undefined for a new one, and the id to save
 * under. Both stay fixed, so the editor does not change while it closes after a save or delete.
 */
export function useEditedRecord<Name extends CollectionName>(
  collection: Name,
  recordId: string | undefined,
) {
  const store = useAppStore();
  const [edited] = useState(() => {
    const collections: Collections = store.getState().plan;
    const existing = findById(collections[collection], recordId);
    return { existing, id: existing?.id ?? createId() };
  });
  return edited;
}
