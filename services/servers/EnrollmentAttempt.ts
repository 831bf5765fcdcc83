import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import { createApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import type { DevicePublicKey } from '@/services/native/DeviceKeys';
import type { NativeServices } from '@/services/native/NativeServices';
import { createPushKey } from '@/services/notifications/pushKey';
import { getSigningKeyAlias } from '@/services/storage/storageKeys';

import type { EnrollmentInput } from './enrollmentInput';
import type { ProfileStore, ServerProfile } from './profileStore';

/**
 * Enrolls one new device key. Each submission uses the same key, so that a retry after a lost
 * response is recognized by the server instead of being refused as a used code.
 */
export class EnrollmentAttempt {
  private readonly serverId = randomUUID();
  private unsavedKey: DevicePublicKey | null = null;
  private submission: Promise<ServerProfile> | null = null;

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly profileStore: ProfileStore,
  ) {}

  /** Resolves to the saved, pending profile. Nothing is saved when the code is refused. */
  submitCode(input: EnrollmentInput): Promise<ServerProfile> {
    this.submission ??= this.enrollDevice(input).finally(() => {
      this.submission = null;
    });
    return this.submission;
  }

  /** Deletes the key unless a profile was saved for it. */
  async discardUnsavedKey(): Promise<void> {
    await Promise.allSettled([this.submission]);
    if (!this.unsavedKey) return;
    this.unsavedKey = null;
    await this.nativeServices.deviceKeys.deleteKey(getSigningKeyAlias(this.serverId));
  }

  private async enrollDevice({ host, code }: EnrollmentInput): Promise<ServerProfile> {
    const { serverId, nativeServices } = this;
    this.unsavedKey ??= await nativeServices.deviceKeys.createKey(getSigningKeyAlias(serverId));
    const deviceKey = this.unsavedKey;

    const api = createApiClient({ id: serverId, host }, nativeServices);
    const platform = Platform.select({ ios: 'ios', android: 'android' } as const);
    const enrollment = await readData(
      api.POST('/enroll', { body: { code, ...deviceKey, deviceName: modelName, platform } }),
    );

    const profile: ServerProfile = {
      id: serverId,
      name: enrollment.serverName,
      host,
      deviceId: enrollment.deviceId,
      userId: enrollment.userId,
      isActive: false,
      enrolledAt: new Date().toISOString(),
      status: 'pending',
      deviceKey,
      verificationCode: enrollment.verificationCode,
    };
    await createPushKey(nativeServices.secureStore, profile.deviceId);
    await this.profileStore.updateState((profiles) => [...profiles, profile]);
    this.unsavedKey = null;
    return profile;
  }
}
