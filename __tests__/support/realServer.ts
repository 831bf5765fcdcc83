import { issueEnrollmentCode, postToDevServer } from '@/dev/devServer';
import { createApiClient } from '@/services/api/createApiClient';
import { EnrollmentAttempt } from '@/services/servers/EnrollmentAttempt';
import { loadProfileStore, updateServerProfile } from '@/services/servers/profileStore';

import { TestPhone } from './TestPhone';

export const LIVE_HOST = String(process.env.LIVE_SERVER_HOST);
export const TEST_HOST = String(process.env.TEST_SERVER_HOST);

export interface TestUser {
  id: string;
  email: string;
  host: string;
}

interface UserFields {
  displayName?: string;
  managerId?: string;
  department?: string;
  role?: 'employee' | 'hr';
  annualDays?: number;
  host?: string;
}

/** Creates a new user, so that tests that share a server share no data. */
export async function createUser({
  host = LIVE_HOST,
  ...fields
}: UserFields = {}): Promise<TestUser> {
  const email = `${crypto.randomUUID()}@harbor.example`;
  const body = { email, displayName: 'Ada Lovelace', ...fields };
  const { id } = await postToDevServer<{ id: string }>(host, '/users', body);
  return { id, email, host };
}

export async function applyDeviceAction(user: TestUser, action: 'approve' | 'reject' | 'revoke') {
  await postToDevServer(user.host, '/device-actions', { email: user.email, action });
}

/** Enrolls `user` on `phone` without the screens, and returns that device's API client. */
export async function enrollUser(user: TestUser, phone = new TestPhone()) {
  const code = await issueEnrollmentCode(user.host, user.email, { isPreapproved: true });
  const profileStore = await loadProfileStore(phone.keyValueStore);
  const attempt = new EnrollmentAttempt(phone, profileStore);
  const profile = await attempt.submitCode({ host: user.host, code });
  await updateServerProfile(profileStore, profile.id, { status: 'active' });
  return createApiClient(profile, phone);
}
