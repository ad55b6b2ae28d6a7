import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components/layout/TileGrid';
import { Card } from '../../../components/ui/Card';
import { FigureTile } from '../../../components/ui/FigureTile';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { CollectionChanges } from '../../../csv/preview/countChanges';
import type { ImportPreview } from '../../../csv/previewImport';
import { useFormat } from '../../../i18n/format';

const CHANGE_KINDS = ['added', 'changed', 'removed'] as const;

const TILES = [
  { kind: 'added', icon: 'add-outline', tone: 'positive' },
  { kind: 'changed', icon: 'create-outline', tone: 'transfer' },
  { kind: 'removed', icon: 'trash-outline', tone: 'negative' },
  { kind: 'skipped', icon: 'warning-outline', tone: 'warning' },
] as const;

function CollectionRow({ changes }: { changes: CollectionChanges }) {
  const { t } = useTranslation();
  const parts = CHANGE_KINDS.filter((kind) => changes[kind] > 0).map((kind) =>
    t(`csvImport.changes.${kind}`, { count: changes[kind] }),
  );
  if (parts.length === 0) return null;
  return (
    <ValueRow title={t(`csvImport.collections.${changes.collection}`)} value={parts.join(', ')} />
  );
}

export function ChangeSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatCount, formatWeekday } = useFormat();
  const { counts, changesByCollection, changedSettings } = preview;
  const { currency, weekStart, defaultHorizon } = preview.plan.settings;
  const settingValues = {
    currency,
    weekStart: formatWeekday(weekStart),
    defaultHorizon: t(`common.horizons.${defaultHorizon}`),
  };
  return (
    <>
      <TileGrid>
        {TILES.map(({ kind, icon, tone }) => (
          <FigureTile
            key={kind}
            icon={icon}
            tone={counts[kind] > 0 ? tone : 'neutral'}
            label={t(`csvImport.counts.${kind}`)}
            value={formatCount(counts[kind])}
          />
        ))}
      </TileGrid>
      <Card title={t('csvImport.detailsTitle')}>
        {changesByCollection.map((changes) => (
          <CollectionRow key={changes.collection} changes={changes} />
        ))}
        {changedSettings.map((name) => (
          <ValueRow key={name} title={t(`settings.${name}`)} value={settingValues[name]} />
        ))}
        <ValueRow title={t('csvImport.counts.unchanged')} value={formatCount(counts.unchanged)} />
      </Card>
    </>
  );
}
