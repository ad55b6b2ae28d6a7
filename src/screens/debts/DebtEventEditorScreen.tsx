import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/forms/choiceFields';
import { EditorScreen, useCloseEditor } from '../../components/forms/EditorScreen';
import { useInputValue } from '../../components/forms/useField';
import { inferIsInBalance } from '../../domain/debts/debtBalance';
import { saveEventInBalance, saveEventOutsideBalance } from '../../domain/edits/saveDebtEvent';
import { findById } from '../../domain/plan';
import type { Debt, DebtEvent } from '../../domain/records';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectPlan, selectToday } from '../../state/selectors/planSelectors';
import type { ScreenProps, StackRoutes } from '../routes';
import { getScenarioName } from '../shared/scenarioName';
import { useEditedRecord } from '../shared/useEditedRecord';
import { usePlanEditor } from '../shared/usePlanEditor';
import { DeleteEventDialog } from './eventEditor/DeleteEventDialog';
import { EventContextCard, EventEssentialsCard } from './eventEditor/EventFields';
import { ExtraPreview } from './eventEditor/ExtraPreview';
import { InBalanceDialog } from './eventEditor/InBalanceDialog';
import { useDebtEventForm } from './eventEditor/useDebtEventForm';
import { ORDERED_EVENT_TYPES } from './eventTypes';
import { MissingDebtScreen } from './MissingDebtScreen';

const DEFAULT_TYPE = 'extra_payment';

function DebtEventEditor(props: StackRoutes['DebtEventEditor'] & { debt: Debt }) {
  const { debt, debtId, eventId, scenarioId, initialFields } = props;
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  const { id, existing } = useEditedRecord('debtEvents', eventId);
  const form = useDebtEventForm(
    existing ?? { id, debtId, scenarioId, type: DEFAULT_TYPE, date: today, ...initialFields },
  );
  const typeName = t(`debts.events.types.${useInputValue(form, 'type') ?? DEFAULT_TYPE}`);
  const scenario = findById(plan.scenarios, useInputValue(form, 'scenarioId'));
  const applyEdit = usePlanEditor();
  const closeEditor = useCloseEditor(form);
  const [unconfirmedEvent, setUnconfirmedEvent] = useState<DebtEvent>();
  const [isDeleting, setIsDeleting] = useState(false);

  function saveEvent(event: DebtEvent, isInBalance: boolean | undefined) {
    setUnconfirmedEvent(isInBalance === undefined ? event : undefined);
    if (isInBalance === undefined) return;
    const edit = isInBalance
      ? saveEventInBalance(debt, event, createId)
      : saveEventOutsideBalance(debt, event, today);
    const message = t('debtEventEditor.saved', { type: typeName });
    if (applyEdit(edit, { message, isUndoable: true })) closeEditor();
  }

  return (
    <EditorScreen
      title={typeName}
      subtitle={t('debtEventEditor.subtitle', {
        debt: debt.name,
        scenario: getScenarioName(t, scenario),
      })}
      action={
        existing && {
          icon: 'trash-outline',
          label: t('common.delete'),
          onPress: () => setIsDeleting(true),
        }
      }
      form={form}
      onSave={(event) => saveEvent(event, inferIsInBalance(plan, debt, event))}
    >
      <SegmentedField
        form={form}
        name="type"
        label={t('debtEventEditor.type')}
        options={ORDERED_EVENT_TYPES.map((value) => ({
          value,
          label: t(`debtEventEditor.shortTypes.${value}`),
          accessibilityLabel: t(`debts.events.types.${value}`),
        }))}
      />
      <EventEssentialsCard form={form} />
      <ExtraPreview form={form} debt={debt} />
      <EventContextCard form={form} />
      {unconfirmedEvent && (
        <InBalanceDialog
          debt={debt}
          event={unconfirmedEvent}
          onAnswer={(isInBalance) => saveEvent(unconfirmedEvent, isInBalance)}
          onCancel={() => setUnconfirmedEvent(undefined)}
        />
      )}
      {isDeleting && existing && (
        <DeleteEventDialog
          debt={debt}
          event={existing}
          onDeleted={closeEditor}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </EditorScreen>
  );
}

export function DebtEventEditorScreen({ route: { params } }: ScreenProps<'DebtEventEditor'>) {
  const debt = useAppSelector(({ plan }) => findById(plan.debts, params.debtId));
  return debt ? <DebtEventEditor {...params} debt={debt} /> : <MissingDebtScreen />;
}
