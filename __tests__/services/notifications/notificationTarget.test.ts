import { getTargetRoute } from '@/services/notifications/notificationTarget';

test('a summary of many approvals opens Approvals', () => {
  expect(getTargetRoute({ type: 'approval' })).toEqual({ name: 'Approvals' });
});
