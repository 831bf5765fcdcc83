import type { ApiClient } from '@/services/api/createApiClient';
import { fetchJson } from '@/services/api/fetchWithTimeout';
import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { EMPTY_BODY_DIGEST } from '@/services/api/RequestSigner';
import type { Network } from '@/services/native/Network';

const REQUEST = { method: 'DELETE', target: '/device', bodyDigest: EMPTY_BODY_DIGEST };

/**
 * Signs the call that tells a server of the wipe, and resolves to the function that sends it once
 * the key is gone. The server signs an enrolled device out, and records that a revoked one knows.
 */
export async function signRemovalReport(
  api: ApiClient,
  host: string,
  network: Network,
): Promise<() => Promise<void>> {
  const { method, target } = REQUEST;
  const headers = await api.createHeaders(REQUEST);
  return async () => {
    await fetchJson(network, host + target, { method, headers }).catch(logUnexpectedError);
  };
}
