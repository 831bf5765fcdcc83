import type { Page, Route } from '@playwright/test';

import { getOrigin, PORTS } from '../../servers';

export type RouteHandler = (route: Route) => unknown;
type Reviver = (key: string, value: unknown) => unknown;

const EMPTY_VALUES: Record<string, unknown> = { items: [], nextCursor: null, totalCount: 0 };

// `$&` is the original text, which stays in front so that the steps still find their controls.
const LONG_NAME = '$&-Wolfeschlegelsteinhausen von Bergerdorff';
const REPLACED_NAMES: Record<string, string> = {
  'Maya Chen': 'Maximiliane-Alexandrina Chen',
  'Lena Fischer': 'عبد الرحمن بن محمد الهاشمي',
  'Tom Okafor': '勅使河原 さくら',
};
const STRESS_SENTENCES = [
  'الرصيف رقم 4 مفتوح من جديد، يرجى إبلاغ جميع السائقين قبل بداية الوردية المسائية.',
  '四号码头已经重新开放，请在晚班开始之前通知所有司机和调度员。',
  'See https://intranet.harbor.example/operations/shift-plans/winter/final-version-approved',
];
const STRESS_TEXTS: Record<string, string[]> = {
  displayName: [LONG_NAME],
  title: [LONG_NAME],
  label: ['$& for family care and emergencies'],
  jobTitle: ['Senior coordinator for international dangerous goods'],
  destination: ['Llanfairpwllgwyngyll container terminal, north gate'],
  body: STRESS_SENTENCES,
  description: STRESS_SENTENCES,
  reason: STRESS_SENTENCES,
  comment: STRESS_SENTENCES,
};
const STRESS_COUNT_KEYS = ['unreadCount', 'totalCount', 'memberCount', 'replyCount'];

/** Hands the live server's calls whose path matches `pathPattern` to `handler`. */
export function interceptCalls(pathPattern: RegExp, handler: RouteHandler) {
  return (page: Page) =>
    page.route(
      ({ origin, pathname }) => origin === getOrigin(PORTS.live) && pathPattern.test(pathname),
      handler,
    );
}

export const withholdResponse: RouteHandler = () => undefined;

export function respondWithError(status: number, code: string): RouteHandler {
  return (route) => route.fulfill({ status, json: { code, message: code, details: {} } });
}

export const respondWithEmptyList = rewriteResponse((key, value) =>
  key in EMPTY_VALUES ? EMPTY_VALUES[key] : value,
);

/** Substitutes very long, right-to-left and CJK text, and counts above 99. */
export const respondWithStressData = rewriteResponse((key, value) => {
  if (STRESS_COUNT_KEYS.includes(key) && value !== 0) return 1234;
  const texts = STRESS_TEXTS[key];
  if (!texts || typeof value !== 'string') return value;
  return REPLACED_NAMES[value] ?? value.replace(/.+/s, texts[value.length % texts.length] ?? '');
});

function rewriteResponse(reviver: Reviver): RouteHandler {
  return async (route) => {
    const response = await route.fetch();
    if (response.headers()['content-type'] !== 'application/json') {
      return route.fulfill({ response });
    }
    return route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  };
}
