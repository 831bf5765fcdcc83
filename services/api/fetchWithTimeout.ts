import type { Network } from '@/services/native/Network';

import { createResponseError, NetworkError } from './errors';

const TIMEOUT_MS = 15_000;

/** Resolves to a successful, fully read response, or rejects with `ApiError` or `NetworkError`. */
export async function fetchWithTimeout(
  network: Network,
  url: string,
  { signal, ...init }: RequestInit,
): Promise<Response> {
  const controller = new AbortController();
  const abortCall = () => controller.abort();
  const timer = setTimeout(abortCall, TIMEOUT_MS);
  signal?.addEventListener('abort', abortCall);
  if (signal?.aborted) abortCall();

  let response: Response;
  let bodyText: string;
  try {
    response = await network.fetch(url, { ...init, signal: controller.signal });
    bodyText = await response.text();
  } catch (cause) {
    throw new NetworkError(`The ${init.method} call received no response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortCall);
  }

  const { ok, status, headers } = response;
  if (status === 204) return new Response(null, { status });
  // A Wi-Fi sign-in page or a mistyped host can answer 200 with HTML.
  if (!ok || !headers.get('Content-Type')?.startsWith('application/json')) {
    throw createResponseError(status, bodyText);
  }
  return new Response(bodyText, { status });
}
