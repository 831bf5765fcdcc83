import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook, radii } from '@/theme';
import { logError } from '@/utils/logError';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleSwitch() {
    selectionAsync().catch(logError);
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggleSwitch}
    >
      {({ pressed }) => (
        <ListRow
          {...rowProps}
          trailing={
            <View
              style={[styles.track, isOn && styles.trackOn, (pressed || disabled) && styles.dimmed]}
            >
              <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
          }
        />
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 48, padding: 2, borderRadius: radii.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.white },
  dimmed: { opacity: 0.5 },
}));
