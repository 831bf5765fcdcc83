import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Shown before the subtitle. */
  badge?: ReactNode;
  /** `close` is for the first screen of a flow. */
  backAction?: 'back' | 'close';
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  badge,
  backAction = 'back',
  leading,
  trailing,
  hasDivider = false,
}: StackHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isClose = backAction === 'close';

  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <IconButton
        icon={isClose ? 'x' : 'chevron-left'}
        label={isClose ? 'Close' : 'Back'}
        iconSize={24}
        onPress={navigation.goBack}
      />
      <View style={[styles.heading, !trailing && styles.gutter]}>
        {leading}
        <View style={styles.text}>
          <Text role="heading" variant="headline" weight="bold" numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.details}>
            {badge}
            {subtitle ? (
              <Text variant="caption" color="secondary" numberOfLines={1} style={styles.text}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  gutter: { marginRight: spacing.md },
  text: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
