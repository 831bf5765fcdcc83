import { ApiError, NetworkError } from '@/services/api/errors';
import { ConnectionMonitor } from '@/services/servers/ConnectionMonitor';

const INTERNAL_ERROR = new ApiError(500, { code: 'internal_error', message: '', details: {} });

const sendProbe = jest.fn();
let monitor: ConnectionMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  sendProbe.mockReset().mockRejectedValue(new NetworkError());
  monitor = new ConnectionMonitor(sendProbe);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test.each([
  ['service_unavailable', 503, 'offline'],
  ['device_unknown', 401, 'deviceUnknown'],
  ['not_found', 404, 'online'],
] as const)('code=%s with status=%d leaves it %s', (code, status, expected) => {
  monitor.recordError(new ApiError(status, { code, message: code, details: {} }));

  expect(monitor.statusStore.getState()).toBe(expected);
});

test('a server that also fails the probe with status=500 is offline', async () => {
  sendProbe.mockRejectedValue(INTERNAL_ERROR);

  monitor.recordError(INTERNAL_ERROR);
  await jest.advanceTimersByTimeAsync(3000);

  expect(monitor.statusStore.getState()).toBe('offline');
});

test('one endpoint that fails with status=500 starts no refetch', async () => {
  const listener = jest.fn();
  monitor.onReconnect(listener);
  sendProbe.mockResolvedValue(undefined);

  monitor.recordError(INTERNAL_ERROR);
  await jest.advanceTimersByTimeAsync(9000);

  expect(listener).not.toHaveBeenCalled();
});

test('sends one probe after 3 s, however many calls fail', async () => {
  monitor.recordError(new NetworkError());
  monitor.recordError(new NetworkError());

  await jest.advanceTimersByTimeAsync(3000);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});

test('varies the delay by a random factor', async () => {
  jest.mocked(Math.random).mockReturnValue(0);
  monitor.recordError(new NetworkError());

  await jest.advanceTimersByTimeAsync(1500);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});

test('doubles the delay between failed probes, up to 24 s', async () => {
  monitor.recordError(new NetworkError());

  await jest.advanceTimersByTimeAsync(3000 + 6000 + 12_000 + 24_000 + 24_000);

  expect(sendProbe).toHaveBeenCalledTimes(5);
});

test('a successful probe reports one reconnection', async () => {
  const listener = jest.fn();
  monitor.onReconnect(listener);
  monitor.recordError(new NetworkError());
  sendProbe.mockResolvedValue(undefined);

  await jest.advanceTimersByTimeAsync(9000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no probe after it is stopped', async () => {
  monitor.recordError(new NetworkError());

  monitor.stop();
  await jest.advanceTimersByTimeAsync(9000);

  expect(sendProbe).not.toHaveBeenCalled();
});
