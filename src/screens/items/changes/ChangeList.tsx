import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import type { ItemChange } from '../../../domain/records';
import { useScenarioName } from '../../shared/scenarioName';
import { CHANGE_STYLES, describeChange } from './describeChange';

/** Every skipped or moved payment adds a change, so an old item can have many. */
const PAGE_SIZE = 8;

interface ChangeListProps {
  changes: readonly ItemChange[];
  onEdit(change: ItemChange): void;
}

function ChangeRow({ change, onPress }: { change: ItemChange; onPress(): void }) {
  const { t } = useTranslation();
  const name = useScenarioName(change.scenarioId);
  const { icon, tone } = CHANGE_STYLES[change.type];
  return (
    <ListRow
      isFlat
      icon={icon}
      tone={name === undefined ? tone : 'scenario'}
      title={describeChange(t, change)}
      subtitle={name && t('items.scope.onlyIn', { name })}
      onPress={onPress}
    />
  );
}

/** Lists the latest changes in date order, and earlier ones on request. */
export function ChangeList({ changes, onEdit }: ChangeListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sorted = changes.slice().sort((a, b) => a.from - b.from);
  return (
    <>
      {changes.length > visibleCount && (
        <Button
          variant="text"
          label={t('items.changes.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {sorted.slice(-visibleCount).map((change) => (
        <ChangeRow key={change.id} change={change} onPress={() => onEdit(change)} />
      ))}
    </>
  );
}
