import { createRound } from '@pipit/server/tests/support/factories.js';
import { fetchSampleCourse, getBackend } from './backend.js';

/** Starts a round on Heron Lakes on the server, from where the phone downloads it. */
export async function createSampleRound(user, fields) {
  const course = await fetchSampleCourse(user);
  const teeSet = course.teeSets[0].name;
  return { course, round: await createRound(user, { courseId: course.id, teeSet, ...fields }) };
}

/** Moves `phone` into the preview page, where it is an iframe beside the watch stand-in. */
export async function openWatch({ page }) {
  await page.setViewportSize({ width: 1100, height: 1400 });
  await page.goto(`${getBackend().url}/preview/`);
  const phoneFrame = page.frameLocator('#phone');
  const panel = page.getByRole('region', { name: 'Watch' });

  return {
    panel,
    phoneFrame,
    getByText: (text) => panel.getByText(text),
    getValue: (label) => panel.getByLabel(label, { exact: true }),
    pressButton: (name, clickCount = 1) =>
      panel.getByRole('button', { name }).last().click({ clickCount }),
    setDeviceState: (changes) =>
      phoneFrame
        .locator('body')
        .evaluate((body, state) => globalThis.deviceStore.setState(state), changes),
  };
}
