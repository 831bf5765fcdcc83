import { decryptPush } from '@/services/notifications/pushEncryption';

import {
  INVALID_BODIES,
  PADDED_BODY,
  RFC_BODY,
  RFC_PUSH_KEY,
} from '../../support/fixtures/pushVector';

const RFC_PLAINTEXT = 'When I grow up, I want to be a watermelon';

test('decrypts the example of RFC 8291', () => {
  expect(decryptPush(RFC_BODY, RFC_PUSH_KEY)).toBe(RFC_PLAINTEXT);
});

test('removes zero padding', () => {
  expect(decryptPush(PADDED_BODY, RFC_PUSH_KEY)).toBe(RFC_PLAINTEXT);
});

test.each(Object.entries(INVALID_BODIES))('rejects an invalid body: %s', (_name, body) => {
  expect(() => decryptPush(body, RFC_PUSH_KEY)).toThrow();
});
