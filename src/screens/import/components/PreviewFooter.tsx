import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../../components/overlays/Dialog';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { findObstacle } from '../../../csv/preview/findObstacle';
import type { ImportMode, ImportPreview } from '../../../csv/previewImport';

interface PreviewFooterProps {
  preview: ImportPreview;
  mode: ImportMode;
  onShowSkipped(): void;
  onConfirm(): void;
}

export function PreviewFooter({ preview, mode, onShowSkipped, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { skipped, removed } = preview.counts;
  const isDestructive = mode === 'replace' && removed > 0;

  function confirmReplacement() {
    setIsDialogOpen(false);
    onConfirm();
  }

  return (
    <>
      {skipped > 0 && (
        <View className="-my-2 flex-row items-center gap-2">
          <Icon name="warning-outline" tone="warning" />
          <Text size={14} weight="medium" className="flex-1">
            {t('csvImport.skipWarning', { count: skipped })}
          </Text>
          <Button variant="text" label={t('csvImport.showSkipped')} onPress={onShowSkipped} />
        </View>
      )}
      <Button
        label={t(`csvImport.confirm.${mode}`)}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={findObstacle(preview) !== undefined}
        onPress={isDestructive ? () => setIsDialogOpen(true) : onConfirm}
      />
      {isDialogOpen && (
        <Dialog
          icon="swap-horizontal-outline"
          tone="negative"
          title={t('csvImport.replaceTitle')}
          message={t('csvImport.replaceMessage', { count: removed })}
          actions={[
            { label: t('csvImport.replace'), variant: 'destructive', onPress: confirmReplacement },
          ]}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
