import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Touchable } from '@/components/ui';
import { createStylesHook, radii, spacing } from '@/theme';

import type { FakePushService } from '../FakePushService';
import { BiometricPrompt } from './BiometricPrompt';
import { NotificationRow } from './NotificationRow';
import { type SystemFakes, SystemPanel } from './SystemPanel';

const BANNER_DURATION_MS = 5000;
// An automated browser takes the screenshots, which should show only the app.
const IS_AUTOMATED = globalThis.navigator?.webdriver === true;

/** Draws what the phone's system would: notifications, their tray and the biometric prompt. */
export function SystemOverlay(fakes: SystemFakes) {
  const styles = useStyles();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Open the simulated system"
        hitSlop={spacing.md}
        onPress={() => setIsPanelOpen(true)}
        style={IS_AUTOMATED ? styles.hiddenHandle : styles.handle}
      >
        <Icon name="bell" size={12} color="card" />
      </Touchable>
      {!IS_AUTOMATED && <NotificationBanner pushService={fakes.pushService} />}
      {isPanelOpen && <SystemPanel {...fakes} onClose={() => setIsPanelOpen(false)} />}
      <BiometricPrompt biometrics={fakes.biometrics} />
    </>
  );
}

function NotificationBanner({ pushService }: { pushService: FakePushService }) {
  const styles = useStyles();
  const tray = useStore(pushService.trayStore);
  const [expiredIds, setExpiredIds] = useState<string[]>([]);
  const notification = tray.at(-1);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredIds(tray.map(({ id }) => id)), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tray]);

  if (!notification || expiredIds.includes(notification.id)) return null;
  return (
    <View style={styles.banner}>
      <NotificationRow notification={notification} pushService={pushService} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.secondary,
  },
  hiddenHandle: { position: 'absolute', top: 0, right: 0, opacity: 0 },
  banner: {
    position: 'absolute',
    top: 56,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
