import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/services/api/types';
import { getAvatarColor, radii } from '@/theme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface AvatarProps {
  user: UserSummary;
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps) {
  const backgroundColor = getAvatarColor(user.id);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        color="white"
        weight="medium"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
