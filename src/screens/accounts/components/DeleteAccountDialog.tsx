import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../../components/overlays/DeleteDialog';
import { Notice } from '../../../components/ui/Notice';
import { RadioList } from '../../../components/ui/RadioList';
import { deleteRecords } from '../../../domain/edits/deleteRecords';
import { listTransfersBetween, reassignAccount } from '../../../domain/edits/reassignAccount';
import { usesAccount, type Plan, type PlanEdit } from '../../../domain/plan';
import type { Account } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { useAccountOptions } from '../../shared/useRecordOptions';

const DEPENDENT_COLLECTIONS = ['items', 'budgets', 'spends', 'debts'] as const;

function countDependents(plan: Plan, id: string) {
  return DEPENDENT_COLLECTIONS.map((collection) => ({
    collection,
    count: plan[collection].filter((record) => usesAccount(record, id)).length,
  })).filter(({ count }) => count > 0);
}

interface DeleteAccountDialogProps {
  account: Account;
  onDelete(edit: PlanEdit): void;
  onCancel(): void;
}

export function DeleteAccountDialog({ account, onDelete, onCancel }: DeleteAccountDialogProps) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const { id, name } = account;
  const dependents = countDependents(plan, id);
  const targets = useAccountOptions().filter(({ value }) => value !== id);
  // Undefined deletes the dependent records.
  const [targetId, setTargetId] = useState(targets[0]?.value);
  const records = dependents
    .map(({ collection, count }) => t(`accounts.delete.${collection}`, { count }))
    .join(', ');
  const transferCount =
    targetId === undefined ? 0 : listTransfersBetween(plan, id, targetId).length;
  const orphansDebts =
    targetId === undefined && dependents.some(({ collection }) => collection === 'debts');

  return (
    <DeleteDialog
      title={t('common.deleteTitle', { name })}
      message={records ? t('accounts.delete.question', { records }) : t('accounts.delete.unused')}
      onDelete={() =>
        onDelete(targetId === undefined ? deleteRecords([id]) : reassignAccount(id, targetId))
      }
      onCancel={onCancel}
    >
      {dependents.length > 0 && (
        <RadioList
          label={t('accounts.delete.choice')}
          options={[
            ...targets.map(({ value, label }) => ({
              value,
              title: t('accounts.delete.moveTo', { name: label }),
            })),
            { value: undefined, title: t('accounts.delete.deleteAll') },
          ]}
          value={targetId}
          onChange={setTargetId}
        />
      )}
      {transferCount > 0 && (
        <Notice
          tone="warning"
          message={t('accounts.delete.transfersLost', { count: transferCount })}
        />
      )}
      {orphansDebts && <Notice tone="warning" message={t('accounts.delete.debtsKept')} />}
    </DeleteDialog>
  );
}
