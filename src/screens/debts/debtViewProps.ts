import type { DebtProjection } from '../../engine/debts/projectDebt';
import type { Projection } from '../../engine/projectPlan';

export interface DebtViewProps {
  projection: Projection;
  /** One of `projection.debts`. */
  debtProjection: DebtProjection;
}
