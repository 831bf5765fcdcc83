import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, type IconName, Text, Touchable } from '@/components/ui';
import { createStylesHook } from '@/theme';

import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Messages: 'message-circle',
  Requests: 'calendar',
  Settings: 'settings',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          isSelected={index === state.index}
          onPress={() => {
            // A list listens to this event, and scrolls to its top when its tab is already selected.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, count, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${name}, ${count} new` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} size={24} color={color} />
      <Text weight="medium" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {name}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 6, gap: 2 },
  label: { fontSize: 11, lineHeight: 14 },
  badge: { position: 'absolute', top: 3, left: '55%' },
}));
