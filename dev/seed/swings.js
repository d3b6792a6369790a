import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { TEMPORARY_MEDIA_PATH } from '@pipit/server/lib/mediaStore.js';
import { createSwing } from '@pipit/server/services/swings.create.service.js';

const RENDERER_URL = new URL('../swings/renderScene.js', import.meta.url);

const SAMPLE_SWINGS = [
  { sceneName: 'sway', ageDays: 16 },
  { sceneName: 'early-extension', ageDays: 9 },
  { sceneName: 'good-face-on', ageDays: 2 },
];

/** Renders in a process of the lowest priority, which leaves the API's event loop and threads free. */
async function renderScene(sceneName, outputPath) {
  const rendererArguments = [fileURLToPath(RENDERER_URL), sceneName, outputPath];
  const rendering = promisify(execFile)(process.execPath, rendererArguments);
  setPriority(rendering.child.pid, constants.priority.PRIORITY_LOW);
  await rendering;
}

/** Uploads the sample swings as the season user. The worker analyzes them like any others. */
export async function seedSwings(dependencies, { seasonUserId }) {
  const directory = await dependencies.mediaStore.createDirectory(TEMPORARY_MEDIA_PATH);

  for (const { sceneName, ageDays } of SAMPLE_SWINGS) {
    const filePath = path.join(directory, `sample-${sceneName}.mp4`);
    await renderScene(sceneName, filePath);
    const swing = await createSwing(dependencies, seasonUserId, { filePath });
    await dependencies.database.queryRows(
      'UPDATE swings SET created_at = created_at - make_interval(days => $2) WHERE id = $1',
      [swing.id, ageDays],
    );
  }
}
