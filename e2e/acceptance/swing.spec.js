import { alignSwingTime } from '@pipit/domain/swings';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import {
  ANALYSIS_WAIT,
  analyzeScene,
  dragSlider,
  getVideoTimesMs,
  openSwingTab,
  recordClip,
} from '../support/swings.js';

const PHASE_LABELS = ['Address', 'Takeaway', 'Top', 'Downswing', 'Impact', 'Finish'];
const TWO_FRAMES_MS = 34;

test('check 10: a recorded swing is analyzed into six phases and compared with a past swing', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const pastSwing = await analyzeScene(user, 'good-face-on');
  const phone = await openSwingTab(openPhone, user, { swingScene: 'sway' });

  await phone.pressButton('Record swing');
  await recordClip(phone);
  await phone.pressButton('Analyze swing');

  await expect(phone.getByRole('heading', 'Analyzing')).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveText(PHASE_LABELS, ANALYSIS_WAIT);
  await phone.openTab(/^Top/);
  await expect(phone.getByRole('heading', 'Your hips slide away from the target')).toBeVisible();

  await phone.pressButton('Compare with: Model swing');
  await phone.chooseOption(/Face-on/);
  await dragSlider(phone, 0.9);

  const [{ id }] = (await user.api.get('/swings')).body.items;
  const { phases } = (await user.api.get(`/swings/${id}`)).body;
  await expect(async () => {
    const [ownMs, pastMs] = await getVideoTimesMs(phone);
    const expectedMs = alignSwingTime(ownMs, phases, pastSwing.phases);
    expect(ownMs).toBeGreaterThan(phases.find(({ name }) => name === 'impact').frameMs);
    expect(Math.abs(pastMs - expectedMs)).toBeLessThan(TWO_FRAMES_MS);
  }).toPass({ timeout: 20_000 });
});

test('a swing filmed in airplane mode survives a restart and is analyzed on reconnection', async ({
  openPhone,
}) => {
  const phone = await openSwingTab(openPhone, await registerUser());
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Record swing');
  await recordClip(phone);
  await phone.pressButton('Analyze swing');
  await expect(phone.getByRole('heading', 'Upload failed')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Swing');
  await expect(phone.getByText('Upload failed')).toBeVisible();
  await phone.setDeviceState({ isAirplaneMode: false });

  await expect(phone.getByText('No faults found')).toBeVisible(ANALYSIS_WAIT);
});
