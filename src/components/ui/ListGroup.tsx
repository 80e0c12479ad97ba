import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADII } from '@/design/tokens';

import { GroupSegment } from './GroupSegment';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a line between them. */
export function ListGroup({ children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <GroupSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card, boxShadow: CARD_SHADOW },
});
