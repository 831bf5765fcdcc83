import { act, cleanup } from '@testing-library/react-native';

afterEach(() => {
  cleanup();
  jest.useRealTimers();
});

/** Lets a test skip ahead of the timeouts that the mounted app starts from now on. */
export function installFakeTimeouts() {
  // React and React Native hold immediates across the switch, so those stay real.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
