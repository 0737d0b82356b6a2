import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/launcher/prerequisites';
import {PREVIEW_PORT, PREVIEW_URL} from './dev/preview/previewSettings';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: findChromium(),
      // Chromium's own services would otherwise look up Google hosts.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
    },
  ],
  webServer: {
    command: `webpack serve --config dev/preview/webpack.config.js --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 300_000,
    // Lets webpack write its cache.
    gracefulShutdown: {signal: 'SIGINT', timeout: 20_000},
  },
});
