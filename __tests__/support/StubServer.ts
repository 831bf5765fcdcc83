import { FakeRealtime } from '@/dev/FakeRealtime';
import type { paths } from '@/services/api/schema.generated';
import type { ErrorCode } from '@/services/api/types';
import { EnrollmentAttempt } from '@/services/servers/EnrollmentAttempt';
import { loadProfileStore, updateServerProfile } from '@/services/servers/profileStore';

import { CURRENT_USER, LEAVE_SETTINGS } from './fixtures/users';
import { TestPhone } from './TestPhone';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : null;

interface Call {
  url: URL;
  headers: Record<string, string>;
  body: unknown;
}

type Responder<Body> = (call: Call) => Body | Response | Promise<Body | Response>;

const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

export function createErrorResponse(status: number, code: ErrorCode, details = {}) {
  return Response.json({ code, message: code, details }, { status });
}

/** Answers API calls with what a test has stubbed. A GET without a stub returns an empty page. */
export class StubServer {
  isReachable = true;
  readonly realtime = new FakeRealtime();
  private readonly stubs: { method: string; pattern: RegExp; respond: Responder<unknown> }[] = [];

  constructor() {
    this.stubRoute('get', '/me', () => CURRENT_USER);
    this.stubRoute('get', '/me/leave-settings', () => LEAVE_SETTINGS);
    this.stubRoute('post', '/push/register', () => ({ usesGateway: false }));
    this.stubRoute('post', '/session', () => ({ accessToken: 'token', expiresAt: '2999-01-01' }));
    this.stubRoute('post', '/enroll', () => ({
      deviceId: 'device-1',
      userId: CURRENT_USER.id,
      status: 'pending',
      serverName: CURRENT_USER.serverName,
      verificationCode: '482916',
    }));
  }

  /** Replaces the route's earlier stub. Returns a mock function that records the calls. */
  stubRoute<Path extends keyof paths, Name extends Method>(
    method: Name,
    path: Path,
    responder: Responder<ResponseBody<paths[Path][Name]>>,
  ) {
    const respond = jest.fn(responder);
    const pattern = new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`);
    this.stubs.unshift({ method: method.toUpperCase(), pattern, respond });
    return respond;
  }

  /** Returns a phone that is enrolled on this server as `CURRENT_USER`, and its saved profile. */
  async enrollPhone() {
    const phone = new TestPhone();
    phone.network.fetch = (url, init) => this.answerCall(new URL(url), init);
    phone.network.connectRealtime = (options) => this.realtime.connect(options);

    const profileStore = await loadProfileStore(phone.keyValueStore);
    const attempt = new EnrollmentAttempt(phone, profileStore);
    const profile = await attempt.submitCode({ host: 'https://acme.example', code: 'ABCDE23456' });
    await updateServerProfile(profileStore, profile.id, { status: 'active', isActive: true });
    return { phone, profile };
  }

  async launchApp() {
    const { phone } = await this.enrollPhone();
    await phone.launchApp();
    return phone;
  }

  private async answerCall(url: URL, { method, headers, body }: RequestInit): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const stub = this.stubs.find(
      (item) => item.method === method && item.pattern.test(url.pathname),
    );
    if (!stub)
      return method === 'GET' ? Response.json(EMPTY_PAGE) : new Response(null, { status: 204 });

    const call = {
      url,
      headers: headers as Call['headers'],
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    const result = await stub.respond(call);
    if (result instanceof Response) return result;
    return result === null ? new Response(null, { status: 204 }) : Response.json(result);
  }
}
