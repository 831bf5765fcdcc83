import createClient, { type Client } from 'openapi-fetch';

import type { NativeServices } from '@/services/native/NativeServices';
import { getSecretKey, getSigningKeyAlias } from '@/services/storage/storageKeys';

import { AccessTokenProvider } from './AccessTokenProvider';
import { ApiError, NetworkError } from './errors';
import { fetchJson } from './fetchWithTimeout';
import { readData } from './readData';
import {
  digestText,
  type RequestHeaders,
  RequestSigner,
  type SignableRequest,
} from './RequestSigner';
import type { paths } from './schema.generated';

const TOKENLESS_TARGETS = ['/enroll', '/enroll/status', '/session', '/device'];

/** The typed client of one server. A failed call rejects with `ApiError` or `NetworkError`. */
export interface ApiClient extends Client<paths> {
  createHeaders(request: SignableRequest): Promise<RequestHeaders>;
  /** Runs `send` with signed headers, and once more after a correctable 401. */
  sendSigned<Result>(
    request: SignableRequest,
    send: (headers: RequestHeaders) => Promise<Result>,
  ): Promise<Result>;
}

interface ServerAddress {
  id: string;
  host: string;
  /** Absent until the server has accepted an enrollment code. */
  deviceId?: string;
}

interface ApiClientOptions {
  /** Aborts every call of this client. */
  signal?: AbortSignal;
  onError?: (error: unknown) => void;
}

export function createApiClient(
  server: ServerAddress,
  { deviceKeys, network, secureStore }: NativeServices,
  { signal, onError }: ApiClientOptions = {},
): ApiClient {
  const signer = new RequestSigner(deviceKeys, getSigningKeyAlias(server.id));
  const client = createClient<paths>({
    baseUrl: server.host,
    fetch: fetchSigned,
    querySerializer: serializeQuery,
  });
  const tokenProvider = new AccessTokenProvider({
    secureStore,
    storageKey: getSecretKey(server.id, 'session'),
    startSession: () => readData(client.POST('/session')),
    signal,
  });

  async function createHeaders(request: SignableRequest): Promise<RequestHeaders> {
    const headers: RequestHeaders = server.deviceId ? { 'X-Device-Id': server.deviceId } : {};
    if (!TOKENLESS_TARGETS.includes(request.target)) {
      headers.Authorization = `Bearer ${await tokenProvider.getToken(signer.getServerTimeMs())}`;
    }
    return { ...headers, ...(await signer.createHeaders(request)) };
  }

  /** Corrects the cause of `error`, and returns whether a retry can succeed. */
  function prepareRetry(error: unknown): boolean {
    if (!(error instanceof ApiError)) return false;
    if (error.code === 'clock_skew') signer.setServerTime(String(error.details.serverTime));
    if (error.code === 'token_invalid') tokenProvider.discardToken();
    return ['clock_skew', 'token_invalid', 'nonce_reused'].includes(error.code);
  }

  const sendSigned: ApiClient['sendSigned'] = async (request, send) => {
    const sendOnce = async () => send(await createHeaders(request));
    try {
      return await sendOnce().catch((error: unknown) => {
        if (!prepareRetry(error)) throw error;
        return sendOnce();
      });
    } catch (error) {
      // After a wipe the call may also fail for lack of its key.
      if (signal?.aborted) throw new NetworkError('The call was aborted', { cause: error });
      onError?.(error);
      throw error;
    }
  };

  async function fetchSigned(request: Request): Promise<Response> {
    const { method, url } = request;
    const body = await request.text();
    const target = url.slice(server.host.length);
    return sendSigned({ method, target, bodyDigest: digestText(body) }, (headers) =>
      fetchJson(network, url, {
        method,
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: body || undefined,
        signal,
      }),
    );
  }

  return { ...client, createHeaders, sendSigned };
}

/** Escapes every reserved character, so that no HTTP stack rewrites a query after it is signed. */
export function serializeQuery(query: Record<string, unknown>): string {
  const entries = Object.entries(query).filter(([, value]) => value != null);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
}
