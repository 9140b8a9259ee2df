import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
