import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';
import baseConfig from './playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_LANGUAGES = ['en', 'es', 'pt-BR'] as const;
const LARGE_TEXT_SCALE = 1.3;
const DENSE_SCREENS_SPEC = 'denseScreens.spec.ts';

const themeProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  [LARGE_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
    name: `${colorScheme}-${viewport.width}`,
    testIgnore: DENSE_SCREENS_SPEC,
    use: { colorScheme, viewport },
  })),
);

const largeTextProjects = LARGE_TEXT_LANGUAGES.map((captureLanguage) => ({
  name: `large-text-${captureLanguage}`,
  testMatch: DENSE_SCREENS_SPEC,
  use: { captureLanguage, textScale: LARGE_TEXT_SCALE, viewport: SMALL_VIEWPORT },
}));

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [...themeProjects, ...largeTextProjects],
});
