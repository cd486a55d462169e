import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  /** Each direct child is one row. A fragment counts as one child. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of a few rows with dividers. A virtualized list uses `GroupedCell` instead. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }

  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
});
