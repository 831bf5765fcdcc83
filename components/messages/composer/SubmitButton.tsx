import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName, Touchable } from '@/components/ui';
import { createStylesHook, radii, useTheme } from '@/theme';

export interface SubmitAction {
  icon: IconName;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

interface SubmitButtonProps extends SubmitAction {
  isEnabled: boolean;
}

export function SubmitButton({ icon, label, isLoading, isEnabled, onPress }: SubmitButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={!isEnabled || isLoading}
      onPress={() => onPress()}
    >
      <View style={[styles.circle, isEnabled && styles.enabledCircle]}>
        {isLoading ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <Icon name={icon} color={isEnabled ? 'onAccent' : 'heading'} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 40,
    height: 40,
    // The margin extends the touch target to 44 dp.
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  enabledCircle: { backgroundColor: colors.accent },
}));
