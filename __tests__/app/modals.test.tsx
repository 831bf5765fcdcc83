import { screen, userEvent } from '@testing-library/react-native';

import { StubServer } from '../support/StubServer';
import { pressButton, pressTab } from '../support/TestPhone';

/** Testing Library also honors `aria-modal`, which TalkBack does not. */
function isTabBarHiddenFromTalkBack() {
  return screen.UNSAFE_root.findAllByProps({ 'aria-hidden': true }).some(
    (view) => view.findAllByProps({ role: 'tablist' }).length > 0,
  );
}

beforeEach(async () => {
  await new StubServer().launchApp();
  await pressTab('Settings');
});

describe.each([
  { kind: 'sheet', openButton: /^Appearance/, closeText: 'Dark' },
  { kind: 'dialog', openButton: /^Sign out/, closeText: 'Cancel' },
])('a $kind', ({ openButton, closeText }) => {
  test('hides the screen behind it from TalkBack', async () => {
    await pressButton(openButton);

    expect(isTabBarHiddenFromTalkBack()).toBe(true);
  });

  test('reveals the screen when it closes', async () => {
    await pressButton(openButton);

    await userEvent.press(screen.getByText(closeText));

    expect(isTabBarHiddenFromTalkBack()).toBe(false);
  });
});
