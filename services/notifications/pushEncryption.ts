import { gcm } from '@noble/ciphers/aes.js';
import type { Cipher } from '@noble/ciphers/utils.js';
import { p256 } from '@noble/curves/nist.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import type { PushKey } from './pushKey';

// The header holds the salt, the record size, the sender key's length and the sender key.
const SALT_LENGTH = 16;
const SENDER_KEY_LENGTH_INDEX = 20;
const HEADER_LENGTH = 86;

export const LAST_RECORD_DELIMITER = 2;

interface KeyMaterial {
  /** The ECDH result as a compressed point. */
  sharedPoint: Uint8Array;
  senderKey: Uint8Array;
  salt: Uint8Array;
}

/** Decrypts an RFC 8291 message, which is a header and a single `aes128gcm` record. */
export function decryptPush(ciphertext: string, pushKey: PushKey): string {
  const message = base64urlnopad.decode(ciphertext);
  const salt = message.slice(0, SALT_LENGTH);
  const senderKey = message.slice(SENDER_KEY_LENGTH_INDEX + 1, HEADER_LENGTH);
  if (message[SENDER_KEY_LENGTH_INDEX] !== senderKey.length) {
    throw new Error(`The push with length=${message.length} has an invalid header`);
  }

  const sharedPoint = p256.getSharedSecret(base64urlnopad.decode(pushKey.privateKey), senderKey);
  const cipher = createRecordCipher({ sharedPoint, senderKey, salt }, pushKey);
  return new TextDecoder().decode(removePadding(cipher.decrypt(message.slice(HEADER_LENGTH))));
}

export function createRecordCipher(
  { sharedPoint, senderKey, salt }: KeyMaterial,
  { publicKey, authSecret }: PushKey,
): Cipher {
  const receiverKey = base64urlnopad.decode(publicKey);
  const info = concatBytes(utf8ToBytes('WebPush: info\0'), receiverKey, senderKey);
  const xCoordinate = sharedPoint.slice(1);
  const inputKey = hkdf(sha256, xCoordinate, base64urlnopad.decode(authSecret), info, 32);
  const deriveBytes = (label: string, byteCount: number) =>
    hkdf(sha256, inputKey, salt, utf8ToBytes(`Content-Encoding: ${label}\0`), byteCount);
  return gcm(deriveBytes('aes128gcm', 16), deriveBytes('nonce', 12));
}

function removePadding(record: Uint8Array): Uint8Array {
  let delimiterIndex = record.length - 1;
  while (record[delimiterIndex] === 0) delimiterIndex -= 1;
  if (record[delimiterIndex] !== LAST_RECORD_DELIMITER) {
    throw new Error(`The push has an invalid padding delimiter=${record[delimiterIndex]}`);
  }
  return record.slice(0, delimiterIndex);
}
