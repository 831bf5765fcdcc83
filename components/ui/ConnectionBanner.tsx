import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useConnectionStatus } from '@/hooks/servers/useConnectionStatus';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ConnectionBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useConnectionStatus();

  if (status === 'online') return null;
  if (status === 'deviceUnknown') {
    return (
      <Touchable
        onPress={() => navigation.navigate('Enroll')}
        style={[styles.banner, styles.action]}
      >
        <Text variant="footnote" weight="semibold" color="warning" align="center">
          The server no longer knows this phone. Tap to enroll again.
        </Text>
      </Touchable>
    );
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={14} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        Offline
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningTint,
  },
  action: { minHeight: MIN_TOUCH_SIZE },
}));
