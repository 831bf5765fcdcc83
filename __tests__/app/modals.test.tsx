import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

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
  { kind: 'sheet', openButton: /^Appearance/ },
  { kind: 'dialog', openButton: /^Sign out/ },
])('a $kind', ({ openButton }) => {
  test('hides the screen behind it from TalkBack', async () => {
    await pressButton(openButton);

    expect(isTabBarHiddenFromTalkBack()).toBe(true);
  });

  test('reveals the screen when it closes', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(openButton);
    const pressBack = addBackListener.mock.lastCall?.[1] as () => void;

    await act(async () => pressBack());

    expect(isTabBarHiddenFromTalkBack()).toBe(false);
  });
});
