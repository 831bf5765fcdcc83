import { expect as defaultExpect } from '@playwright/test';

// On a loaded machine, a submission and its redirect can exceed the default of 5 seconds.
export const expect = defaultExpect.configure({ timeout: 20_000 });
