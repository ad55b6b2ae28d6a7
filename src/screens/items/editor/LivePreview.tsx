import { useMemo } from 'react';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { createContext } from '../../../engine/context';
import { saveItemDraft } from '../../../engine/items/itemDraft';
import { previewItem } from '../../../engine/items/previewItem';
import { createId } from '../../../state/createId';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan, selectToday } from '../../../state/selectors/planSelectors';
import { selectHorizon, selectViewedScenario } from '../../../state/selectors/viewSelectors';
import { PreviewCard } from './PreviewCard';
import type { ItemForm } from './useItemForm';

/** Shows what Save would do, while the user types. */
export function LivePreview({ form }: { form: ItemForm }) {
  const draft = useLiveResult(form, ['name']);
  const plan = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  const horizon = useAppSelector(selectHorizon);
  const viewedScenarioId = useAppSelector(selectViewedScenario)?.id;
  const scenarioId = draft?.item.scenarioId ?? viewedScenarioId;
  const preview = useMemo(() => {
    if (!draft) return undefined;
    const before = createContext(plan, today, scenarioId);
    const after = createContext(saveItemDraft(draft, createId)(plan), today, scenarioId);
    return previewItem(before, after, draft.item, horizon);
  }, [draft, plan, today, scenarioId, horizon]);

  if (!draft || !preview) return null;
  return <PreviewCard item={draft.item} preview={preview} scenarioId={scenarioId} />;
}
