import { StyleSheet } from 'react-native';

import { Card, Icon, type IconName, ListRow } from '@/components/ui';
import { spacing } from '@/theme';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** A card above a list that leads to a related screen. */
export function ShortcutRow(rowProps: ShortcutRowProps) {
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        color="accent"
        trailing={<Icon name="chevron-right" size={18} color="secondary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, marginHorizontal: spacing.lg },
});
