import { expect as baseExpect, test as base } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import { Owner } from './Owner';

export const expect = baseExpect;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  owner: async ({}, provide) => provide(await Owner.createAccount()),

  /** Opens a URL in a browser with cookies and storage of its own. */
  openBrowser: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (url, { beforeLoad, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the app as owner, or signed out for null. An uncaught error in it fails the test. */
  openApp: async ({ openBrowser }, provide) => {
    const pageErrors = [];
    await provide(async (owner, path = '/', options = {}) => {
      const localStorage = [{ name: 'preview.apiUrl', value: API_URL }];
      if (owner)
        localStorage.push({ name: 'pawhail.session', value: JSON.stringify(owner.session) });
      const page = await openBrowser(APP_URL + path, {
        ...options,
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
      });
      page.on('pageerror', (error) => pageErrors.push(error));
      // React reports to the console what an error boundary catches.
      page.on(
        'console',
        (message) => /^\w*Error: /.test(message.text()) && pageErrors.push(message.text()),
      );
      return page;
    });
    expect(pageErrors).toEqual([]);
  },
});
