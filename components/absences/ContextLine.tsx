import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';

interface ContextLineProps {
  icon: IconName;
  text: string;
  details?: string;
  isWarning?: boolean;
}

/** One fact that an approver weighs. */
export function ContextLine({ icon, text, details, isWarning = false }: ContextLineProps) {
  const color = isWarning ? 'warning' : 'secondary';
  return (
    <View accessible style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <View style={styles.text}>
        <Text variant="footnote" color={color} weight={isWarning ? 'semibold' : 'regular'}>
          {text}
        </Text>
        {details ? (
          <Text variant="footnote" color="secondary">
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
