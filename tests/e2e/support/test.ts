import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

/** Every browser test fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver; consoleErrors: string[] }>({
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new AppDriver(page)),
});

export { expect };
