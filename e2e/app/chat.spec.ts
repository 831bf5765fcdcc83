import { expect } from '@playwright/test';

import {
  fillField,
  findControl,
  findText,
  longPressText,
  pickPhoto,
  runSteps,
  typeMessage,
  waitForText,
  disconnectNetwork,
} from './support/actions';
import { captureState } from './support/capture';
import { type OpenApp, test } from './support/fixtures';

async function openChannel(openApp: OpenApp, displayName: string) {
  const page = await openApp(displayName);
  await runSteps(page, /^Messages/, /^operations/);
  await page.getByTestId('message-list').waitFor();
  return page;
}

test('a colleague sees who is typing', async ({ openApp }) => {
  const maya = await openChannel(openApp, 'Maya Chen');
  const omar = await openChannel(openApp, 'Omar Haddad');

  await runSteps(omar, typeMessage('Gate'));

  await expect(findText(maya, 'Omar is typing')).toBeVisible();
  await captureState(maya, 'typing');
});

test('a message with a mention replaces the typing indicator', async ({ openApp }) => {
  const maya = await openChannel(openApp, 'Maya Chen');
  const omar = await openChannel(openApp, 'Omar Haddad');

  await runSteps(omar, typeMessage('@may'), /^Mention Maya/, typeMessage('gate 2 is clear'));
  await expect(findText(maya, 'Omar is typing')).toBeVisible();
  await runSteps(omar, 'Send');

  await expect(findText(maya, '@Maya Chen gate 2 is clear')).toBeInViewport();
  await expect(findText(maya, 'Omar is typing')).toBeHidden();
});

test('a photo and the reaction to it come into view on both phones', async ({ openApp }) => {
  const maya = await openChannel(openApp, 'Maya Chen');
  const omar = await openChannel(openApp, 'Omar Haddad');

  await runSteps(omar, 'Attach', pickPhoto);
  await runSteps(omar, typeMessage('The new sign'), 'Send');
  await expect(findControl(maya, /^Photo icon/)).toBeInViewport({ ratio: 1 });
  await runSteps(maya, longPressText('The new sign'), 'More reactions');
  await runSteps(maya, fillField('Search emoji', 'truck'), 'delivery truck');

  await expect(findControl(omar, /^🚚 Maya/)).toBeInViewport({ ratio: 0.8 });
  await expect(findControl(maya, /^🚚 You/)).toBeInViewport({ ratio: 0.8 });
});

test('replies in two threads lead their author to each of them', async ({ openApp }) => {
  const maya = await openChannel(openApp, 'Maya Chen');
  const omar = await openChannel(openApp, 'Omar Haddad');

  for (const question of ['Who has the key?', 'Who locks up?']) {
    await runSteps(maya, typeMessage(question), 'Send');
    await runSteps(
      omar,
      longPressText(question),
      'Reply in thread',
      typeMessage('I do'),
      'Send',
      'Back',
    );
  }
  await runSteps(maya, /in \d threads/, waitForText(/^New replies$/));
  await captureState(maya, 'replies-sheet');
  await runSteps(maya, /^Who has the key/);

  await expect(findText(maya, /^I do$/)).toBeInViewport();
});

test('a message written offline arrives after the reconnect, and a search finds it', async ({
  openApp,
}) => {
  const maya = await openApp('Maya Chen');
  const omar = await openChannel(openApp, 'Omar Haddad');

  await runSteps(omar, disconnectNetwork, typeMessage('The basement has no signal'), 'Send');
  await omar.context().setOffline(false);
  await runSteps(maya, /^Messages/, waitForText('Omar: The basement'));
  await runSteps(maya, fillField('Search', 'basement'), /^Search messages/, /^Omar/);

  await expect(findText(maya, 'The basement has no signal')).toBeInViewport();
});
