import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
