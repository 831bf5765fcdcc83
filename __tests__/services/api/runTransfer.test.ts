import { runTransfer } from '@/services/api/runTransfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer(callerSignal?: AbortSignal) {
  const transfer = jest.fn().mockReturnValue(new Promise(jest.fn()));
  void runTransfer({ signals: [callerSignal], timeoutMs: 30_000 }, transfer);
  const [signal, restartTimeout] = transfer.mock.lastCall;
  return { signal, restartTimeout };
}

test('the timeout counts from the last progress', () => {
  const { signal, restartTimeout } = startTransfer();
  jest.advanceTimersByTime(20_000);

  restartTimeout();

  jest.advanceTimersByTime(29_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test("the caller's signal aborts the transfer", () => {
  const controller = new AbortController();
  const { signal } = startTransfer(controller.signal);

  controller.abort();

  expect(signal.aborted).toBe(true);
});
