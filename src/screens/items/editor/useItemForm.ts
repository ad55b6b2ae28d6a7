import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorForm, type EditorForm } from '../../../components/forms/useEditorForm';
import { copyRecords } from '../../../domain/edits/copyIds';
import { addMonths } from '../../../domain/day';
import { findById } from '../../../domain/plan';
import type { Account, Item } from '../../../domain/records';
import { listItemChanges, type ItemDraft } from '../../../engine/items/itemDraft';
import { createId } from '../../../state/createId';
import { useAppStore } from '../../../state/hooks';
import type { RootState } from '../../../state/rootReducer';
import { selectActiveAccounts } from '../../../state/selectors/planSelectors';
import {
  selectDefaultAccountId,
  selectViewedScenario,
} from '../../../state/selectors/viewSelectors';
import type { StackRoutes } from '../../routes';
import { ITEM_FORM, toItemInput, type ItemInput } from './itemInput';

export type ItemForm = EditorForm<ItemInput, ItemDraft>;

type EditorParams = StackRoutes['ItemEditor'];

/** Returns the account to preselect as the destination of a transfer from `sourceId`. */
export function findDestinationId(accounts: readonly Account[], sourceId: string | undefined) {
  const others = accounts.filter((account) => account.id !== sourceId);
  return (others.find((account) => account.type === 'savings') ?? others[0])?.id;
}

function buildNewItem(state: RootState, fields: Partial<Item> = {}): Partial<Item> {
  return {
    accountId: selectDefaultAccountId(state),
    scenarioId: selectViewedScenario(state)?.id,
    start: state.today,
    scheduleUnit: fields.kind === 'oneoff' ? undefined : 'month',
    ...fields,
  };
}

function readInput(state: RootState, id: string, params: EditorParams, t: TFunction) {
  const source = findById(state.plan.items, params.itemId ?? params.copiedItemId);
  if (!source) return toItemInput({ ...buildNewItem(state, params.initialFields), id }, []);
  const changes = listItemChanges(state.plan, source.id);
  if (source.id === id) return toItemInput(source, changes);
  const name = t('items.copyName', { name: source.name });
  return toItemInput({ ...source, id, name }, copyRecords(changes, { itemId: id }, createId));
}

export function useItemForm(id: string, params: EditorParams): ItemForm {
  const { t } = useTranslation();
  const store = useAppStore();
  const [initialInput] = useState(() => {
    const state = store.getState();
    const input = readInput(state, id, params, t);
    const destinationId = findDestinationId(selectActiveAccounts(state), input.accountId);
    // These two are saved only once the user chooses a transfer or types a rise.
    return {
      ...input,
      toAccountId: input.toAccountId ?? destinationId,
      riseFrom: input.riseFrom ?? addMonths(state.today, 12),
    };
  });
  return useEditorForm({ ...ITEM_FORM, initialInput });
}
