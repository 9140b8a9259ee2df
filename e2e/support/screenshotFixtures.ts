import type { Page } from '@playwright/test';
import { join } from 'node:path';

import type { Language } from '../../src/shared/i18n/languages';
import { test as base } from './fixtures';
import { Phone } from './phone';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SMALL_PHONE_MAX_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 24, bottom: 16 };
const LARGE_PHONE_INSETS = { top: 47, bottom: 34 };
/** React Native Web animates in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 450;

export interface ScreenshotOptions {
  /** Set only for the moment of a capture, so that a test finds controls by their English labels. */
  captureLanguage: Language | null;
  /** The phone's text size, where 1 is the default. */
  textScale: number;
}

/** Runs in the page, which has no system text size. Icons and avatars, which do not scale, are `aria-hidden`. */
function scaleText(textScale: number): void {
  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir], [dir] span, input, textarea):not([data-scaled])',
  );
  for (const element of Array.from(texts)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (!fontFamily.includes('Inter') || element.closest('[aria-hidden="true"]')) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
  }
}

async function setLanguage(page: Page, language: Language | 'system'): Promise<void> {
  await new Phone(page).control(
    ({ app }, code) => app.getState().updatePreferences?.({ language: code }),
    language,
  );
}

/** A touch screen has no hover state, and a button keeps no focus ring after a tap. */
async function clearPointerHighlights(page: Page): Promise<void> {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.querySelector<HTMLElement>(':focus:not(input, textarea)')?.blur());
}

export const test = base.extend<ScreenshotOptions & { capture: (name: string) => Promise<void> }>({
  captureLanguage: [null, { option: true }],
  textScale: [1, { option: true }],
  page: async ({ page, viewport }, provide) => {
    const isSmall = viewport !== null && viewport.height <= SMALL_PHONE_MAX_HEIGHT;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isSmall ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS,
    });
    await provide(page);
  },
  capture: ({ page, captureLanguage, textScale }, provide, { project }) =>
    provide(async (name) => {
      if (captureLanguage) await setLanguage(page, captureLanguage);
      await clearPointerHighlights(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (textScale !== 1) {
        await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      if (captureLanguage) await setLanguage(page, 'system');
    }),
});

export { expect } from './fixtures';
