import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult } from '@/services/native/Biometrics';
import type { NativeServices } from '@/services/native/NativeServices';
import { type SettingsStore, updateSettings } from '@/services/settings/settingsStore';
import { onAppStateChange } from '@/utils/appState';
import { logError } from '@/utils/logError';

interface LockState {
  /** The status is `hidden` in the background, until a return shows whether the timeout passed. */
  status: 'unlocked' | 'hidden' | 'locked';
  isAuthenticating: boolean;
  lastResult: AuthenticationResult | null;
}

/** Locks the app at launch, and after `lockTimeoutSec` in the background. */
export class AppLock {
  readonly stateStore = createStore<LockState>(() => ({
    status: 'locked',
    isAuthenticating: false,
    lastResult: null,
  }));
  private backgroundedAtMs: number | null = null;

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly settingsStore: SettingsStore,
  ) {}

  /** Returns the stop function. */
  start(): () => void {
    const { appLock } = this.settingsStore.getState();
    this.stateStore.setState({ status: appLock ? 'locked' : 'unlocked' });
    this.nativeServices.screenPrivacy.setEnabled(appLock).catch(logError);

    // The system can launch the app in the background, where the prompt has to wait.
    this.handleBackground();
    this.handleAppState(AppState.currentState);
    return onAppStateChange((appState) => this.handleAppState(appState));
  }

  async unlock(): Promise<void> {
    if (!(await this.authenticate('Unlock Staffroom'))) return;
    this.stateStore.setState({ status: 'unlocked' });
    // The user can leave before the prompt reports its result, while changes are ignored.
    if (AppState.currentState === 'background') this.handleBackground();
  }

  /** Turning the lock on takes one successful prompt, which proves that it can be opened. */
  async setEnabled(appLock: boolean): Promise<void> {
    if (appLock && !(await this.authenticate('Turn on app lock'))) return;
    await updateSettings(this.settingsStore, { appLock });
    await this.nativeServices.screenPrivacy.setEnabled(appLock);
  }

  private handleAppState(appState: AppStateStatus): void {
    // The prompt itself makes the app 'inactive', and Android's passcode screen 'background'.
    if (this.stateStore.getState().isAuthenticating) return;
    if (appState === 'background') this.handleBackground();
    if (appState === 'active') this.handleForeground();
  }

  private handleBackground(): void {
    if (!this.settingsStore.getState().appLock) return;
    this.backgroundedAtMs ??= this.nativeServices.clock.getElapsedRealtimeMs();
    if (this.stateStore.getState().status === 'unlocked') {
      this.stateStore.setState({ status: 'hidden' });
    }
  }

  private handleForeground(): void {
    if (this.backgroundedAtMs === null) return;
    const elapsedMs = this.nativeServices.clock.getElapsedRealtimeMs() - this.backgroundedAtMs;
    this.backgroundedAtMs = null;

    const hasTimedOut = elapsedMs >= this.settingsStore.getState().lockTimeoutSec * 1000;
    const isLocked = hasTimedOut || this.stateStore.getState().status === 'locked';
    this.stateStore.setState({ status: isLocked ? 'locked' : 'unlocked' });
    if (isLocked) void this.unlock();
  }

  private async authenticate(promptMessage: string): Promise<boolean> {
    if (this.stateStore.getState().isAuthenticating) return false;
    this.stateStore.setState({ isAuthenticating: true });
    let lastResult: AuthenticationResult = 'failure';
    try {
      lastResult = await this.nativeServices.biometrics.authenticate(promptMessage);
    } catch (error) {
      logError(error);
    }
    this.stateStore.setState({ isAuthenticating: false, lastResult });
    return lastResult === 'success';
  }
}
