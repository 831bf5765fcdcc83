import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

/** The app's side of enrollment, with a software key. */
export class TestDevice {
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private deviceId?: string;

  constructor(private readonly request: APIRequestContext) {}

  /** Returns the verification code that the phone would show. */
  async enroll(code: string, deviceName: string): Promise<string> {
    const publicKeyPem = this.keyPair.publicKey.export({ type: 'spki', format: 'pem' });
    const body = JSON.stringify({ code, publicKeyPem, deviceName, securityLevel: 'software' });
    const enrollment = await this.sendRequest('POST', '/enroll', body);
    this.deviceId = enrollment.deviceId;
    return enrollment.verificationCode;
  }

  getEnrollmentStatus() {
    return this.sendRequest('GET', '/enroll/status');
  }

  private async sendRequest(method: string, path: string, body = '') {
    const timestamp = String(Math.floor(Date.now() / 1000));
    const nonce = randomBytes(16).toString('hex');
    const bodyDigest = createHash('sha256').update(body).digest('hex');
    const payload = Buffer.from([method, path, timestamp, nonce, bodyDigest].join('\n'));
    const headers = {
      'Content-Type': 'application/json',
      'X-Timestamp': timestamp,
      'X-Nonce': nonce,
      'X-Content-SHA256': bodyDigest,
      'X-Signature': sign('sha256', payload, this.keyPair.privateKey).toString('base64'),
      ...(this.deviceId && { 'X-Device-Id': this.deviceId }),
    };
    const response = await this.request.fetch(path, { method, headers, data: body || undefined });
    return response.json();
  }
}
