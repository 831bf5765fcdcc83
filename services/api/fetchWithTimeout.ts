/**
 * Both functions reject with `ApiError` or `NetworkError`. They verify that the body is complete,
 * because on Android expo/fetch resolves with the partial body of a dropped or aborted response.
 */

import type { Network } from '@/services/native/Network';

import { createResponseError, NetworkError } from './errors';
import { runTransfer } from './runTransfer';

const JSON_TIMEOUT_MS = 15_000;

/** Resolves to a successful response whose body is JSON or, with status 204, empty. */
export async function fetchJson(
  network: Network,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const limits = { signals: [init.signal], timeoutMs: JSON_TIMEOUT_MS };
  const { ok, status, bodyText } = await runTransfer(limits, async (signal) => {
    const response = await network.fetch(url, { ...init, signal });
    return { ok: response.ok, status: response.status, bodyText: await response.text() };
  });

  if (!ok) throw createResponseError(status, bodyText);
  if (status === 204) return new Response(null, { status });
  assertJson(bodyText);
  return new Response(bodyText, { status });
}

/** Not expo-file-system's download, which drops the body of an error such as `device_revoked`. */
export async function fetchBytes(
  network: Network,
  url: string,
  { timeoutMs, ...init }: RequestInit & { timeoutMs: number },
): Promise<Uint8Array<ArrayBuffer>> {
  const limits = { signals: [init.signal], timeoutMs };
  const { ok, status, headers, bytes } = await runTransfer(limits, async (signal) => {
    const response = await network.fetch(url, { ...init, signal });
    const body = new Uint8Array(await response.arrayBuffer());
    return { ok: response.ok, status: response.status, headers: response.headers, bytes: body };
  });

  // A captive portal can answer 200 with HTML, a type that the server gives no attachment.
  if (!ok || headers.get('Content-Type')?.startsWith('text/html')) {
    throw createResponseError(status, new TextDecoder().decode(bytes));
  }
  // With `Content-Encoding`, the header is the length before decompression.
  const contentLength = Number(headers.get('Content-Length'));
  if (bytes.length < contentLength && !headers.has('Content-Encoding')) {
    throw new NetworkError(`Received ${bytes.length} bytes of Content-Length=${contentLength}`);
  }
  return bytes;
}

/** Also detects the HTML with which a captive portal or a mistyped host answers. */
function assertJson(bodyText: string): void {
  try {
    JSON.parse(bodyText);
  } catch (cause) {
    throw new NetworkError('The response body is not complete JSON', { cause });
  }
}
