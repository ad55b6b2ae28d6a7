import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ValueRow } from '../../../components/ui/ValueRow';
import { EraseDialog } from '../../shared/EraseDialog';
import { ExportDialog } from '../../shared/ExportDialog';
import { useLastExportText } from '../useLastExportText';
import { SettingsCard } from './SettingsCard';

export function EraseSection() {
  const { t } = useTranslation();
  const lastExportText = useLastExportText();
  const [openDialog, setOpenDialog] = useState<'erase' | 'export'>();

  return (
    <>
      <SettingsCard>
        <ValueRow
          isDestructive
          icon="trash-outline"
          title={t('storage.erase.action')}
          onPress={() => setOpenDialog('erase')}
        />
      </SettingsCard>
      {openDialog === 'erase' && (
        <EraseDialog onCancel={() => setOpenDialog(undefined)}>
          <Notice icon="share-outline" message={lastExportText}>
            <Button
              label={t('settings.exportFirst')}
              variant="secondary"
              onPress={() => setOpenDialog('export')}
            />
          </Notice>
        </EraseDialog>
      )}
      {openDialog === 'export' && (
        // Erasing is offered again only once the backup exists.
        <ExportDialog
          onClose={(outcome) => setOpenDialog(outcome === 'exported' ? 'erase' : undefined)}
        />
      )}
    </>
  );
}
