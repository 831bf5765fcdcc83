export interface ScreenPrivacy {
  /** Sets whether the system's app switcher is kept from showing the app's content. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
