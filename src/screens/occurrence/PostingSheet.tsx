import { SpendSheet } from '../spends/SpendSheet';
import { OccurrenceSheet, type OccurrenceSheetProps } from './OccurrenceSheet';

/** Opens the sheet that edits a posting. Interest and budget shares have none. */
export function PostingSheet(props: OccurrenceSheetProps) {
  const { posting, onDone } = props;
  if (posting.kind === 'spend') return <SpendSheet spendId={posting.source.id} onClose={onDone} />;
  return <OccurrenceSheet {...props} />;
}
