import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button, ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';
import { logError } from '@/utils/logError';

import type { FakeBackgroundScheduler } from '../FakeBackgroundScheduler';
import type { FakeBiometrics } from '../FakeBiometrics';
import type { FakePushService } from '../FakePushService';
import { NotificationRow } from './NotificationRow';

const PUSH_SCRIPTS = [
  { name: 'message', title: 'Message', icon: 'message-circle' },
  { name: 'badCiphertext', title: 'Bad ciphertext', icon: 'alert-triangle' },
  { name: 'revocation', title: 'Revocation', icon: 'shield-off' },
] as const;

export interface SystemFakes {
  backgroundScheduler: FakeBackgroundScheduler;
  biometrics: FakeBiometrics;
  pushService: FakePushService;
}

interface SystemPanelProps extends SystemFakes {
  onClose: () => void;
}

export function SystemPanel({
  backgroundScheduler,
  biometrics,
  pushService,
  onClose,
}: SystemPanelProps) {
  const styles = useStyles();
  const tray = useStore(pushService.trayStore);
  const hasPermission = useStore(pushService.permissionStore);
  const isEnrolled = useStore(biometrics.enrollmentStore);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Button label="Back to the app" variant="secondary" size="compact" onPress={onClose} />
      <Section title="Notification tray" count={tray.length}>
        <RowGroup>
          {tray.length === 0 && <ListRow title="No notifications" color="secondary" />}
          {tray.map((notification) => (
            <NotificationRow
              key={notification.id}
              notification={notification}
              pushService={pushService}
              onOpen={onClose}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Send a scripted push">
        <RowGroup>
          {PUSH_SCRIPTS.map(({ name, title, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={title}
              onPress={() => pushService.emitScript(name).then(onClose, logError)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="System">
        <RowGroup>
          <SwitchRow
            title="Notification permission"
            isOn={hasPermission}
            onChange={(isOn) => pushService.permissionStore.setState(isOn)}
          />
          <SwitchRow
            title="Biometrics enrolled"
            isOn={isEnrolled}
            onChange={(isOn) => biometrics.enrollmentStore.setState(isOn)}
          />
          <ListRow
            title="Run the periodic check"
            color="accent"
            onPress={() => void backgroundScheduler.runTask()}
          />
        </RowGroup>
      </Section>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { paddingVertical: 56, paddingHorizontal: spacing.lg, gap: spacing.md },
}));
