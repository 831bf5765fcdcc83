import { IconTile, ListRow } from '@/components/ui';

import type { FakeNotification, FakePushService } from '../FakePushService';

interface NotificationRowProps {
  notification: FakeNotification;
  pushService: FakePushService;
  onOpen?: () => void;
}

export function NotificationRow({ notification, pushService, onOpen }: NotificationRowProps) {
  function openNotification() {
    pushService.pressNotification(notification);
    void pushService.dismissNotification(notification.id);
    onOpen?.();
  }

  return (
    <ListRow
      leading={<IconTile icon="bell" />}
      title={notification.preview.title}
      subtitle={notification.preview.body}
      onPress={openNotification}
    />
  );
}
