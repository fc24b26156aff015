import { findChromium } from '../../tools/chromium.ts';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  // Each test has a fresh browser, which would otherwise store the whole app again.
  serviceWorkers: 'block' as const,
};

export const launchOptions = {
  executablePath: findChromium(),
  // No test can reach a tile server, or any other host.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
