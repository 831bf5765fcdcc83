import { AppState } from 'react-native';

/** Calls `listener` when the app returns from the background. Returns the unsubscribe function. */
export function onForeground(listener: () => void): () => void {
  // A system prompt makes the app 'inactive' and then 'active' without it having been away.
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) listener();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  return () => subscription.remove();
}
