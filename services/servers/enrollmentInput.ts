export interface EnrollmentInput {
  host: string;
  code: string;
}

export type EnrollmentErrors = Partial<EnrollmentInput>;

type ParseResult =
  { input: EnrollmentInput; errors?: undefined } | { input?: undefined; errors: EnrollmentErrors };

const HOSTNAME_PATTERN = /^([\w-]+(\.[\w-]+)*\.?|\[[\da-f:]+\])$/;
const CODE_PATTERN = /^[A-Z0-9]{8,12}$/;

/** Normalizes a host and a code as people type them, or returns a message for each invalid one. */
export function parseEnrollmentInput(
  typed: EnrollmentInput,
  allowsCleartext: boolean,
): ParseResult {
  const host = parseOrigin(typed.host);
  const code = typed.code.replace(/[\s-]/g, '').toUpperCase();

  const errors: EnrollmentErrors = {};
  if (!host) {
    errors.host = 'Enter an address such as work.example.com.';
  } else if (host.startsWith('http:') && !allowsCleartext) {
    errors.host = 'Staffroom needs a secure address that starts with https://.';
  }
  if (!CODE_PATTERN.test(code)) errors.code = 'Enter the 8 to 12 letters and digits of your code.';

  return host && !errors.host && !errors.code ? { input: { host, code } } : { errors };
}

/** Reads the portal's QR payload. Returns null for any other QR code. */
export function parseQrPayload(payload: string): EnrollmentInput | null {
  try {
    const { host, code } = JSON.parse(payload);
    return typeof host === 'string' && typeof code === 'string' ? { host, code } : null;
  } catch {
    return null;
  }
}

/** Formats an origin for display, without its scheme. */
export function formatHost(host: string): string {
  return new URL(host).host;
}

function parseOrigin(text: string): string | null {
  const address = text.trim().toLowerCase();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isWebAddress = ['http:', 'https:'].includes(url.protocol) && !url.username;
    return isWebAddress && HOSTNAME_PATTERN.test(url.hostname) ? url.origin : null;
  } catch {
    return null;
  }
}
