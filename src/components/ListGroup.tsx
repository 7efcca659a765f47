import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/spacing';
import { CapsLabel } from './CapsLabel';
import { Card } from './Card';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
}

/** A card of `ListRow`s. */
export function ListGroup({ title, children }: ListGroupProps) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <CapsLabel role="heading" style={styles.title}>
          {title}
        </CapsLabel>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
