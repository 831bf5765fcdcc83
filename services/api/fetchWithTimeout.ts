import type { Network } from '@/services/native/Network';

import { createResponseError } from './errors';
import { runTransfer } from './runTransfer';

const TIMEOUT_MS = 15_000;

/** Resolves to a successful, fully read response, or rejects with `ApiError` or `NetworkError`. */
export async function fetchWithTimeout(
  network: Network,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const limits = { signals: [init.signal], timeoutMs: TIMEOUT_MS };
  const { response, bodyText } = await runTransfer(limits, async (signal) => {
    const received = await network.fetch(url, { ...init, signal });
    return { response: received, bodyText: await received.text() };
  });

  const { ok, status, headers } = response;
  if (status === 204) return new Response(null, { status });
  // A Wi-Fi sign-in page or a mistyped host can answer 200 with HTML.
  if (!ok || !headers.get('Content-Type')?.startsWith('application/json')) {
    throw createResponseError(status, bodyText);
  }
  return new Response(bodyText, { status });
}
