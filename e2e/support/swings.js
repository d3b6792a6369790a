import { getBackend } from './backend.js';
import { expect } from './phone.js';

/** The worker analyzes the swings of all tests in turn. */
export const ANALYSIS_WAIT = { timeout: 200_000 };

/** Uploads a clip of `SWING_SCENES` as `user`, and returns the swing once its analysis has ended. */
export async function analyzeScene(user, sceneName) {
  const response = await fetch(`${getBackend().url}/preview/media/swings/${sceneName}.mp4`);
  const { body } = await user.api
    .post('/swings')
    .attach('video', Buffer.from(await response.arrayBuffer()), 'swing.mp4')
    .expect(202);
  const fetchSwing = async () => (await user.api.get(`/swings/${body.id}`).expect(200)).body;

  await expect.poll(fetchSwing, ANALYSIS_WAIT).not.toMatchObject({ status: 'analyzing' });
  return fetchSwing();
}

export async function openSwingTab(openPhone, user, device) {
  const phone = await openPhone({ user, device });
  await phone.openTab('Swing');
  return phone;
}

/** Films the phone's `swingScene` from the camera screen, and waits for its review. */
export async function recordClip(phone) {
  await phone.pressButton('Start countdown');
  await expect(phone.getByRole('button', 'Retake')).toBeVisible(ANALYSIS_WAIT);
}

/** Drags the slider to `fraction` of the way from address to finish. */
export async function dragSlider(phone, fraction) {
  const { x, y, width, height } = await phone.getByRole('slider', 'Swing position').boundingBox();
  await phone.page.mouse.move(x + width / 2, y + height / 2);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width * fraction, y + height / 2, { steps: 4 });
  await phone.page.mouse.up();
}

/** Returns the time of the frame that each video shows, or null for a video that is not ready. */
export function getVideoTimesMs(phone) {
  return phone.page
    .locator('video')
    .evaluateAll((videos) =>
      videos.map((video) =>
        video.readyState >= video.HAVE_CURRENT_DATA ? video.currentTime * 1000 : null,
      ),
    );
}
