import { API_VERSION_HEADER } from '@pipit/domain/common';
import { SWING_FAILURE_CODES } from '@pipit/domain/swings';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { captureScreen, failRequests, holdRequests } from '../support/screenshots.js';
import { ANALYSIS_WAIT, analyzeScene, dragSlider, openSwingTab } from '../support/swings.js';

const LIST_URL = /\/swings(\?.*)?$/;
const DETAIL_URL = /\/swings\/[\w-]+$/;

async function captureWhenVisible(phone, text, name) {
  await expect(phone.getByText(text).first()).toBeVisible(ANALYSIS_WAIT);
  await captureScreen(phone, `swings/${name}`);
}

function answerRequests(phone, urlPattern, json) {
  return phone.page.route(urlPattern, (route) =>
    route.fulfill({ json, headers: { [API_VERSION_HEADER]: '1' } }),
  );
}

async function chooseLibraryClip(phone) {
  await phone.pressButton('Choose from library');
  await phone.pressButton(/^Video 1,/);
  await expect(phone.getByText('Review')).toBeVisible(ANALYSIS_WAIT);
}

test('list without swings', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser() });
  await holdRequests(phone, LIST_URL);
  await phone.openTab('Swing');
  await captureWhenVisible(phone, 'Beta', 'list-loading');

  await failRequests(phone, LIST_URL);
  await phone.restartApp();
  await phone.openTab('Swing');
  await captureWhenVisible(phone, "Can't load your swings", 'list-error');

  await phone.page.unrouteAll();
  await phone.pressButton('Retry');
  await captureWhenVisible(phone, 'No swings yet', 'list-empty');
});

test('results and comparison', async ({ openPhone }) => {
  const user = await registerUser();
  for (const sceneName of ['feet-cut-off', 'good-face-on', 'early-extension', 'sway']) {
    await analyzeScene(user, sceneName);
  }
  const phone = await openSwingTab(openPhone, user);
  await captureWhenVisible(phone, 'No faults found', 'list');

  await phone.pressButton(/Face-on.*to work on/);
  await captureWhenVisible(phone, 'Try this:', 'result-face-on');
  await phone.pressButton('Compare with: Model swing');
  await captureWhenVisible(phone, 'Compare with', 'comparison-sheet');
  await phone.chooseOption(/Face-on/);
  await dragSlider(phone, 0.68);
  await phone.pressButton(/In range/);
  await captureScreen(phone, 'swings/result-past-swing');

  await phone.pressButton('Back');
  await phone.pressButton(/Down the line/);
  await captureWhenVisible(phone, 'Try this:', 'result-down-the-line');
  await phone.pressButton('Back');
  await phone.pressButton(/No faults found/);
  await captureWhenVisible(phone, 'Whole swing', 'result-no-faults');

  await phone.setDeviceState({ isAirplaneMode: true });
  await failRequests(phone, /\/swings\//);
  await phone.restartApp();
  await phone.openTab('Swing');
  await captureWhenVisible(phone, /^Offline/, 'list-offline');
  await phone.pressButton(/Down the line/);
  await captureWhenVisible(phone, 'The video needs a connection.', 'result-offline');
  await phone.pressButton('Back');
  await phone.pressButton(/Not analyzed/);
  await captureWhenVisible(phone, "Can't load this swing", 'result-error');
  await holdRequests(phone, DETAIL_URL);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'swings/result-loading');
});

test('recording', async ({ openPhone }) => {
  const phone = await openSwingTab(openPhone, await registerUser());
  const scenePicture = phone.page.waitForResponse(/good-face-on\.jpg$/, ANALYSIS_WAIT);
  await phone.pressButton('Record swing');
  await scenePicture;
  await captureWhenVisible(phone, 'Face-on', 'camera-face-on');
  await phone.pressButton('View: Face-on');
  const nextScenePicture = phone.page.waitForResponse(/down-the-line\.jpg$/, ANALYSIS_WAIT);
  await phone.setDeviceState({ swingScene: 'good-down-the-line' });
  await nextScenePicture;
  await captureScreen(phone, 'swings/camera-down-the-line');

  // A paused clock holds the countdown and the recording for as long as their captures take.
  const { clock } = phone.page;
  await clock.install();
  await clock.pauseAt(Date.now() + 60_000);
  await phone.pressButton('Start countdown');
  await captureWhenVisible(phone, 'Take your stance', 'camera-countdown');
  while (!(await phone.getByText('SWING').isVisible())) {
    await clock.runFor(500);
  }
  await captureScreen(phone, 'swings/camera-recording');
  await clock.resume();
  await captureWhenVisible(phone, 'Retake', 'review');

  await phone.setDeviceState({ isStorageFull: true });
  await phone.pressButton('Analyze swing');
  await captureWhenVisible(phone, /^Not saved/, 'review-storage-full');
});

test('denied permissions', async ({ openPhone }) => {
  const phone = await openSwingTab(openPhone, await registerUser(), {
    cameraPermission: 'denied',
    photoLibraryPermission: 'denied',
  });
  await phone.pressButton('Record swing');
  await captureWhenVisible(phone, 'Camera access is off', 'camera-denied');
  await phone.pressButton('Choose from library');
  await captureWhenVisible(phone, 'Library access is off', 'library-denied');
});

test('library', async ({ openPhone }) => {
  const phone = await openSwingTab(openPhone, await registerUser());
  await phone.pressButton('Choose from library');
  await expect(phone.getByRole('button', /^Video/).locator('img')).toHaveCount(10, ANALYSIS_WAIT);
  await captureScreen(phone, 'swings/library');
  await phone.pressButton(/95 seconds/);
  await captureWhenVisible(phone, /longer than 60 seconds/, 'library-too-long');
});

test('upload', async ({ openPhone }) => {
  const phone = await openSwingTab(openPhone, await registerUser());
  await chooseLibraryClip(phone);
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Analyze swing');
  await captureWhenVisible(phone, /safe on this phone/, 'upload-failed');
  await phone.pressButton('Back');
  await captureWhenVisible(phone, 'Saved on this phone', 'list-upload-failed');

  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 8000,
  });
  await phone.setDeviceState({ isAirplaneMode: false });
  await captureWhenVisible(phone, /^Uploading [1-9]/, 'list-uploading');
  await phone.pressButton(/Uploading/);
  await captureScreen(phone, 'swings/uploading');
  await phone.pressButton('Back');
  await phone.pressButton(/^Delete the swing/);
  await captureWhenVisible(phone, 'Delete this swing?', 'deletion');
});

test('analysis and its failures', async ({ openPhone }) => {
  const swing = { id: 'swing1', status: 'analyzing', createdAt: new Date().toISOString() };
  const phone = await openPhone({ user: await registerUser() });
  await answerRequests(phone, LIST_URL, { items: [swing], nextCursor: null });
  await answerRequests(phone, DETAIL_URL, swing);
  await phone.openTab('Swing');
  await captureWhenVisible(phone, 'Analyzing', 'list-analyzing');
  await phone.pressButton(/Analyzing/);
  await captureWhenVisible(phone, /^Pipit is measuring/, 'analyzing');

  for (const failureCode of Object.values(SWING_FAILURE_CODES)) {
    await phone.pressButton('Back');
    await answerRequests(phone, DETAIL_URL, { ...swing, status: 'failed', failureCode });
    const response = phone.page.waitForResponse(DETAIL_URL);
    await phone.pressButton(/Analyzing/);
    await response;
    const name = `failed-${failureCode.toLowerCase().replaceAll('_', '-')}`;
    await captureWhenVisible(phone, 'Delete swing', name);
  }
});
