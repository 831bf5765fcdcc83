import { AppState, type AppStateStatus } from 'react-native';

/** Returns the unsubscribe function. */
export function onAppStateChange(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` when the app returns from the background. Returns the unsubscribe function. */
export function onForeground(listener: () => void): () => void {
  // A system prompt makes the app 'inactive' and then 'active' without it having been away.
  let wasInBackground = AppState.currentState === 'background';
  return onAppStateChange((state) => {
    if (state === 'active' && wasInBackground) listener();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
}
