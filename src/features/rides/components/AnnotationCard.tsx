import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import type { AnnotationChanges } from '../../../core/rides/annotationStore';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Ride } from '../../../models/Ride';
import { spacing } from '../../../theme/spacing';
import { NoteField } from './NoteField';
import { StarRatingInput } from './StarRating';

export function AnnotationCard({ ride }: { ride: Ride }) {
  const { annotations } = useRuntime();
  const isSaveFailing = useAtomValue(annotations.isSaveFailing.atom);
  // Kept after they are saved, because `ride` follows the database with a delay.
  const [edits, setEdits] = useState(() => annotations.getUnsavedChanges(ride.id));
  const { note, iceQuality } = { ...ride, ...edits };

  useEffect(() => annotations.flush, [annotations]);

  function applyEdit(changes: AnnotationChanges): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
    annotations.edit(ride.id, changes);
  }

  function changeIceQuality(value: number | null): void {
    applyEdit({ iceQuality: value });
    annotations.flush();
  }

  return (
    <Card style={styles.card}>
      <StarRatingInput iceQuality={iceQuality} onChange={changeIceQuality} />
      <NoteField
        note={note}
        isSaveFailing={isSaveFailing}
        onChange={(text) => applyEdit({ note: text })}
        onBlur={annotations.flush}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
