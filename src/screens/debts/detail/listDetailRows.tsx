import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { DEBT_EVENT_TYPES } from '../../../domain/records';
import { compareDebtEvents } from '../../../engine/debts/terms';
import type { DebtViewProps } from '../debtViewProps';
import { DebtActions } from './DebtActions';
import { DebtEventRow, OpeningLimitRow } from './DebtEventRow';
import { DebtNotices } from './DebtNotices';
import { DebtOverview } from './DebtOverview';
import { DebtTermsCard } from './DebtTermsCard';
import { ScenarioOutcomeCard } from './ScenarioOutcomeCard';
import { SchedulePreview } from './SchedulePreview';

function addHeading(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length === 0
    ? []
    : [<SectionHeader key={`heading:${title}`} title={title} />, ...rows];
}

function listEventRows(t: TFunction, view: DebtViewProps): ReactElement[] {
  const { debt } = view.debtProjection;
  const events = view.projection.eventsByDebt.get(debt.id) ?? [];
  return DEBT_EVENT_TYPES.flatMap((type) => {
    const rows = events
      .filter((event) => event.type === type)
      .sort(compareDebtEvents)
      .map((event) => <DebtEventRow key={`event:${event.id}`} {...view} event={event} />);
    if (type === 'limit_change' && debt.limit !== undefined && rows.length > 0) {
      rows.unshift(<OpeningLimitRow key="openingLimit" limit={debt.limit} />);
    }
    return addHeading(t(`debts.events.sections.${type}`), rows);
  });
}

function listScenarioRows(t: TFunction, view: DebtViewProps): ReactElement[] {
  const rows = [undefined, ...view.projection.plan.scenarios].map((scenario) => (
    <ScenarioOutcomeCard key={`scenario:${scenario?.id ?? ''}`} {...view} scenario={scenario} />
  ));
  return addHeading(t('debts.scenarios.title'), rows);
}

/** Lists the keyed rows of Debt detail, which is virtualised because events are unbounded. */
export function listDetailRows(t: TFunction, view: DebtViewProps): ReactElement[] {
  return [
    <DebtOverview key="overview" {...view} />,
    <DebtActions key="actions" {...view} />,
    <DebtNotices key="notices" {...view} />,
    ...listEventRows(t, view),
    ...listScenarioRows(t, view),
    <DebtTermsCard key="terms" {...view} />,
    <SchedulePreview key="schedule" {...view} />,
  ];
}
