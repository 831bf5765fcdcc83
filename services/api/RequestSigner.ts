import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

import type { DeviceKeys } from '@/services/native/DeviceKeys';

export interface SignableRequest {
  method: string;
  /** The path and query string, exactly as sent. */
  target: string;
  /** The hex SHA-256 digest of the body. */
  bodyDigest: string;
}

export type RequestHeaders = Record<string, string>;

export function digestText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

export const EMPTY_BODY_DIGEST = digestText('');

/** Signs calls with one device key, on the server's clock. */
export class RequestSigner {
  private clockOffsetMs = 0;

  constructor(
    private readonly deviceKeys: DeviceKeys,
    private readonly keyAlias: string,
  ) {}

  getServerTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  setServerTime(serverTime: string): void {
    this.clockOffsetMs = Date.parse(serverTime) - Date.now();
  }

  async createHeaders({ method, target, bodyDigest }: SignableRequest): Promise<RequestHeaders> {
    const timestamp = String(Math.floor(this.getServerTimeMs() / 1000));
    const nonce = bytesToHex(getRandomBytes(16));
    const payload = [method, target, timestamp, nonce, bodyDigest].join('\n');
    return {
      'X-Timestamp': timestamp,
      'X-Nonce': nonce,
      'X-Content-SHA256': bodyDigest,
      'X-Signature': await this.deviceKeys.signPayload(this.keyAlias, payload),
    };
  }
}
