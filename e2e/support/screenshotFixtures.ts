import { join } from 'node:path';

import { test as base } from './fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SMALL_PHONE_MAX_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 24, bottom: 16 };
const LARGE_PHONE_INSETS = { top: 47, bottom: 34 };
/** React Native Web animates in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 450;

export const test = base.extend<{ capture: (name: string) => Promise<void> }>({
  page: async ({ page, viewport }, provide) => {
    const isSmall = viewport !== null && viewport.height <= SMALL_PHONE_MAX_HEIGHT;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isSmall ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS,
    });
    await provide(page);
  },
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    }),
});

export { expect } from './fixtures';
