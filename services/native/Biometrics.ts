/** `failure` includes a cancelled prompt. `noPasscode` means that the phone has no screen lock. */
export type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

export interface Biometrics {
  /** Resolves to whether a face or fingerprint is set up and the app may use it. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system's prompt, which falls back to the phone's passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
