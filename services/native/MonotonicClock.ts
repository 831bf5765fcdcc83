/** A clock that keeps counting while the phone sleeps, and that the user cannot set. */
export interface MonotonicClock {
  getElapsedRealtimeMs(): number;
}
