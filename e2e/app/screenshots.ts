import type { Page } from '@playwright/test';

import { disconnectNetwork, runSteps, type Step } from './support/actions';
import { captureState, waitUntilLoaded } from './support/capture';
import { type OpenApp, test } from './support/fixtures';
import { emulateFontScale, emulatePhone, PHONES } from './support/phones';
import {
  interceptCalls,
  respondWithEmptyList,
  respondWithError,
  respondWithStressData,
  withholdResponse,
} from './support/responses';
import { type Screen, SCREENS } from './support/screens';

const STRESS_FONT_SCALE = 1.3;
const respondWithServerError = respondWithError(500, 'internal_error');
// Keeps the unread counts of the shared demo company the same for every screenshot.
const refuseReadReceipts = interceptCalls(/\/read$/, respondWithServerError);

// A sheet ignores a resize during its animation. The `*.spec.ts` files run with motion.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openScreen(openApp: OpenApp, screen: Screen, ...stateSetup: Step[]): Promise<Page> {
  const { user = 'Maya Chen', setup = [], steps } = screen;
  const page = await openApp(user, (newPage) =>
    runSteps(newPage, ...stateSetup, ...setup, refuseReadReceipts),
  );
  await runSteps(page, ...steps);
  return page;
}

for (const [name, screen] of Object.entries(SCREENS)) {
  const { paths } = screen;

  test(`${name} full`, async ({ openApp }) => {
    const page = await openScreen(openApp, screen);
    await waitUntilLoaded(page);
    await captureState(page, name);
    if (!paths) return;
    await disconnectNetwork(page);
    await captureState(page, `${name}-offline`);
  });

  if (paths || screen.hasStressState) {
    test(`${name} stress`, async ({ openApp }) => {
      const page = await openScreen(
        openApp,
        screen,
        (newPage) => emulatePhone(newPage, PHONES.small),
        interceptCalls(/./, respondWithStressData),
      );
      await waitUntilLoaded(page);
      await emulateFontScale(page, STRESS_FONT_SCALE);
      await captureState(page, `${name}-stress`, [PHONES.small, PHONES.large]);
    });
  }

  if (!paths) continue;
  const handlersByState = {
    loading: withholdResponse,
    error: respondWithServerError,
    ...(screen.hasEmptyState && { empty: respondWithEmptyList }),
  };
  for (const [state, handler] of Object.entries(handlersByState)) {
    test(`${name} ${state}`, async ({ openApp }) => {
      const page = await openScreen(openApp, screen, interceptCalls(paths, handler));
      if (state !== 'loading') await waitUntilLoaded(page);
      await captureState(page, `${name}-${state}`);
    });
  }
}
