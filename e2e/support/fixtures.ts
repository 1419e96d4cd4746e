import { test as base, expect } from '@playwright/test';
import { LANGUAGE_TAGS, type Language } from '../../src/domain/language';
import { AppPage } from './AppPage';

export { expect };

/** Sunday 10 January 2027, 09:00 in the tests' time zone. */
const START_TIME = new Date('2027-01-10T09:00:00+07:00');

/** Notices that libraries log in development, which the app does not cause. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /"shadow\*" style props are deprecated/,
];

export interface AppOptions {
  /** The phone's language, which a first launch follows. */
  language: Language;
  /** The phone's text size: 2 is 200 %. */
  fontScale: number;
}

/** `app` is a fresh install on Train. A test fails on console output or a remote request. */
export const test = base.extend<AppOptions & { app: AppPage }>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  locale: ({ language }, use) => use(LANGUAGE_TAGS[language]),
  app: async ({ page, language, fontScale }, use, testInfo) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text())))
        problems.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`Remote request: ${request.url()}`);
    });
    // Without the dev server's sockets, saving a source file cannot reload a page under test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.clock.install({ time: START_TIME });

    const app = new AppPage(
      page,
      language,
      fontScale,
      `output/screenshots/${testInfo.project.name.replace('screens-', '')}`,
    );
    await app.launch();
    await use(app);
    expect(problems).toEqual([]);
  },
});
