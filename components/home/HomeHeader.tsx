import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useActiveProfile } from '@/hooks/servers/useActiveProfile';
import { useIsNarrowScreen } from '@/hooks/ui/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

export function HomeHeader() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const { data: user } = useCurrentUser();
  const isNarrowScreen = useIsNarrowScreen();
  const greeting = getGreeting(dayjs().hour());

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint="Switches the server"
        onPress={() => navigation.navigate('ServerList')}
        style={styles.heading}
      >
        <View style={styles.server}>
          <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.serverName}>
            {profile?.name}
          </Text>
          <Icon name="chevron-down" size={16} color="secondary" />
        </View>
        <Text variant={isNarrowScreen ? 'title' : 'largeTitle'} numberOfLines={2}>
          {user ? `${greeting}, ${getFirstName(user.displayName)}` : greeting}
        </Text>
      </Touchable>
      {user && (
        <Touchable
          aria-label="Your profile"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          style={styles.avatar}
        >
          <Avatar user={user} size={36} />
        </Touchable>
      )}
    </View>
  );
}

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  heading: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  server: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  serverName: { flexShrink: 1 },
  avatar: { padding: spacing.xs },
});
