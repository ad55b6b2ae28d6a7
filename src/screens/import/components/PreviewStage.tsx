import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { ScreenList } from '../../../components/layout/screenContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { RadioList } from '../../../components/ui/RadioList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import type { BadRow } from '../../../csv/badRow';
import type { PreparedImport } from '../../../csv/prepareImport';
import { findObstacle } from '../../../csv/preview/findObstacle';
import { IMPORT_MODES, type ImportMode } from '../../../csv/previewImport';
import type { Plan } from '../../../domain/plan';
import { describeUnknownColumns } from '../csvMessages';
import { BadRowCard } from './BadRowCard';
import { ChangeSummary } from './ChangeSummary';
import { PreviewFooter } from './PreviewFooter';
import type { StageProps } from './stageProps';

function ModeCard({ mode, onChange }: { mode: ImportMode; onChange(mode: ImportMode): void }) {
  const { t } = useTranslation();
  const title = t('csvImport.modeTitle');
  const options = IMPORT_MODES.map((value) => ({
    value,
    title: t(`csvImport.modes.${value}.title`),
    subtitle: t(`csvImport.modes.${value}.hint`),
  }));
  return (
    <Card title={title}>
      <RadioList label={title} options={options} value={mode} onChange={onChange} />
    </Card>
  );
}

interface PreviewStageProps extends StageProps {
  prepared: PreparedImport;
  /** False for an empty plan, where both modes have the same result. */
  hasModeChoice: boolean;
  onConfirm(plan: Plan): void;
}

export function PreviewStage({ header, prepared, hasModeChoice, onConfirm }: PreviewStageProps) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<ImportMode>('merge');
  const listRef = useRef<FlatList<BadRow>>(null);
  const summaryHeightRef = useRef(0);
  const { previews, unknownColumns } = prepared;
  const preview = previews[mode];
  const obstacle = findObstacle(preview);

  const listHeader = (
    <View className="gap-3">
      <View
        className="gap-3"
        onLayout={(event) => (summaryHeightRef.current = event.nativeEvent.layout.height)}
      >
        {obstacle && <Notice tone="transfer" message={t(`csvImport.obstacles.${obstacle}`)} />}
        {unknownColumns.length > 0 && (
          <Notice tone="warning" message={describeUnknownColumns(t, unknownColumns)} />
        )}
        {hasModeChoice && <ModeCard mode={mode} onChange={setMode} />}
        <ChangeSummary preview={preview} />
      </View>
      {preview.badRows.length > 0 && (
        <View>
          <SectionHeader title={t('csvImport.skippedTitle')} />
          <Text size={13} tone="secondary">
            {t('csvImport.skippedHint')}
          </Text>
        </View>
      )}
    </View>
  );

  const footer = (
    <PreviewFooter
      preview={preview}
      mode={mode}
      onShowSkipped={() => listRef.current?.scrollToOffset({ offset: summaryHeightRef.current })}
      onConfirm={() => onConfirm(preview.plan)}
    />
  );

  return (
    <StackScreen {...header} footer={footer}>
      <ScreenList
        ref={listRef}
        data={preview.badRows}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => <BadRowCard {...item} />}
        ListHeaderComponent={listHeader}
      />
    </StackScreen>
  );
}
