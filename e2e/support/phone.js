import { test as baseTest, expect } from '@playwright/test';
import { getBackend } from './backend.js';

export { expect };

function createPhone(page) {
  // Screens below the top one stay in the document, so every query is limited to what is visible.
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const getByLabel = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

  return {
    page,
    getByRole,
    getByLabel,
    getByText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: (name) => getByRole('button', name).last().click(),
    chooseOption: (name) => getByRole('radio', name).last().click(),
    openTab: (name) => getByRole('tab', name).last().click(),
    fillField: (label, text) => getByLabel(label).last().fill(text),
    restartApp: () => page.reload(),
    /** See dev/preview/deviceStore.js for the fields. */
    setDeviceState: (changes) =>
      page.evaluate((state) => globalThis.deviceStore.setState(state), changes),
    getDeviceState: () => page.evaluate(() => globalThis.deviceStore.getState()),
  };
}

function buildStorageState({ user, device = {} }) {
  const localStorage = [{ name: 'device', value: JSON.stringify(device) }];
  if (user) {
    const { token, api, password, ...profile } = user;
    localStorage.push({
      name: 'app.pipit.credentials',
      value: JSON.stringify({ token, user: profile }),
    });
  }
  return { cookies: [], origins: [{ origin: getBackend().url, localStorage }] };
}

export const test = baseTest.extend({
  /** `openPhone({ user?, device? })` starts the app on a new phone. An uncaught error fails the test. */
  async openPhone({ browser }, provideFixture, testInfo) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({ user, device } = {}) => {
      const initialTheme = testInfo.project.metadata.theme;
      const context = await browser.newContext({
        storageState: buildStorageState({ user, device: { ...device, initialTheme } }),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      page.on(
        'console',
        (message) => /^\w*Error\b/.test(message.text()) && pageErrors.push(message.text()),
      );
      await page.goto(`${getBackend().url}/preview/phone.html`);
      return createPhone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
