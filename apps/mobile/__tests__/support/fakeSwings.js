import { buildModelSwing } from '@pipit/domain/swings';
import { View } from 'react-native';
import { createFakeCamera, createFakePhotoLibrary } from './fakeMedia.js';
import { pressButton, renderApp } from './renderApp.js';
import { createTestDevice } from './testDevice.js';

export const CLIP = { uri: 'file:///clip.mp4', mimeType: 'video/mp4' };

export const MODEL_SWING = buildModelSwing({ cameraView: 'face-on', handedness: 'right' });

export const SWAY_CHECK = {
  id: 'hipShiftAtTop',
  label: 'Hip shift',
  value: -0.31,
  unit: 'torsoLengths',
  range: { min: -0.16, max: 0.09 },
  isInRange: false,
  title: 'Your hips slide away from the target',
  why: 'Turn around your back hip instead of moving over it.',
  drill: 'Swing with a ball under the outside of your back foot.',
};

function buildPassedCheck(phaseName) {
  return {
    id: `${phaseName}Tilt`,
    label: 'Spine tilt',
    value: 6,
    unit: 'degrees',
    range: { min: 2, max: 12 },
    isInRange: true,
    title: `Good tilt at ${phaseName}`,
  };
}

export function buildUnanalyzedSwing(fields) {
  const createdAt = new Date(2020, 5, 9, 12).toISOString();
  return { id: 'swing1', status: 'analyzing', createdAt, issues: [], phases: [], ...fields };
}

/** Returns a swing with `SWAY_CHECK` at the top, whose phases are `timeScale` times the model's. */
export function buildAnalyzedSwing({ id = 'swing1', timeScale = 1, ...fields } = {}) {
  return buildUnanalyzedSwing({
    id,
    status: 'done',
    cameraView: 'face-on',
    handedness: 'right',
    tempo: { ratio: 2.9 },
    issues: [SWAY_CHECK.title],
    thumbnailPath: `/swings/${id}/stills/top`,
    videoPath: `/swings/${id}/video`,
    video: { frameRate: 100 },
    phases: MODEL_SWING.phases.map(({ name, frameMs }) => ({
      name,
      frameMs: frameMs * timeScale,
      stillPath: `/swings/${id}/stills/${name}`,
      issues: name === 'top' ? [SWAY_CHECK.title] : [],
      checks: [name === 'top' ? SWAY_CHECK : buildPassedCheck(name)],
    })),
    ...fields,
  });
}

/** Returns a test device with a camera and a library, whose server has `swings` in `serverSwings`. */
export function createSwingDevice(swings = []) {
  const adapters = {
    camera: createFakeCamera(),
    photoLibrary: createFakePhotoLibrary(),
    pager: { Pager: (props) => <View testID="pager" {...props} /> },
  };
  const device = createTestDevice({ adapters });
  const serverSwings = new Map(swings.map((swing) => [swing.id, swing]));
  const startAnalysis = (id, fields) =>
    serverSwings.set(id, buildUnanalyzedSwing({ id, ...fields })).get(id);

  const { addRoute } = device.api;
  addRoute('GET /swings', () => ({ items: [...serverSwings.values()], nextCursor: null }));
  addRoute('GET /swings/:id', ({ params }) => serverSwings.get(params.id));
  addRoute('GET /swings/:id/skeleton', () => MODEL_SWING.skeleton);
  addRoute('POST /swings', ({ body }) =>
    startAnalysis(body.get('id'), { createdAt: body.get('createdAt') }),
  );
  addRoute('POST /swings/:id/retry', ({ params }) => startAnalysis(params.id));
  addRoute('DELETE /swings/:id', ({ params }) => serverSwings.delete(params.id));
  return Object.assign(device, adapters, { serverSwings });
}

export async function openSwingTab(device = createSwingDevice()) {
  await renderApp(device);
  await pressButton('Swing');
  return device;
}
