import { parseEnrollmentInput, parseQrPayload } from '@/services/servers/enrollmentInput';

const CODE = 'ABCDE23456';
const HOST = 'https://work.example.com';

test.each([
  'work.example.com',
  'https://work.example.com',
  'HTTPS://Work.Example.COM/',
  ' work.example.com/ ',
  'work.example.com:443',
  'https://work.example.com/portal/security/devices',
])('normalizes host=%j', (host) => {
  expect(parseEnrollmentInput({ host, code: CODE }, false).input?.host).toBe(HOST);
});

test.each(['', 'work example', 'ftp://work.example.com', 'ada@example.com'])(
  'refuses host=%j',
  (host) => {
    expect(parseEnrollmentInput({ host, code: CODE }, false).errors).toEqual({
      host: 'Enter an address such as work.example.com.',
    });
  },
);

test('refuses http:// when cleartext is not allowed', () => {
  expect(
    parseEnrollmentInput({ host: 'http://work.example.com', code: CODE }, false).errors,
  ).toEqual({
    host: 'Staffroom needs a secure address that starts with https://.',
  });
});

test('ignores the case, spaces and hyphens of a code', () => {
  expect(parseEnrollmentInput({ host: HOST, code: ' abcde - 23456' }, false).input?.code).toBe(
    CODE,
  );
});

test.each(['ABCDE23', 'ABCDE23456789', 'ABCDE2345!'])('refuses code=%j', (code) => {
  expect(parseEnrollmentInput({ host: HOST, code }, false).errors).toEqual({
    code: 'Enter the 8 to 12 letters and digits of your code.',
  });
});

test.each(['null', '42', '{"host":1,"code":2}', 'WIFI:S:Guests;;'])(
  'ignores QR payload=%j',
  (payload) => {
    expect(parseQrPayload(payload)).toBeNull();
  },
);
