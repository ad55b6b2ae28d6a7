import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Every test fails on an uncaught error, and on a request to anything but the local server. */
export const test = base.extend<{ app: AppDriver }>({
  app: [
    async ({ page, context, baseURL }, provideApp) => {
      const externalRequests = [];
      const pageErrors = [];
      await context.route(
        (url) => url.origin !== new URL(baseURL).origin,
        (route) => {
          externalRequests.push(route.request().url());
          return route.abort();
        },
      );
      page.on('pageerror', (error) => pageErrors.push(error.stack));

      await provideApp(new AppDriver(page));

      expect(externalRequests).toEqual([]);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
