import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { setUpSwingVideos } from '../../support/swingVideos.js';

const CLI_DIRECTORY = path.join(import.meta.dirname, '../../../cli');

const videos = setUpSwingVideos();

/** Runs a command as npm does when it is called from the directory of the videos. */
function runCommand(scriptName, ...args) {
  return spawnSync(process.execPath, [path.join(CLI_DIRECTORY, scriptName), ...args], {
    env: { ...process.env, INIT_CWD: videos.getPath('.') },
    encoding: 'utf8',
  });
}

describe('swing:analyze', () => {
  test('prints one JSON line for each file', async () => {
    await videos.createBlankVideo({ fileName: 'blank.mp4' });

    const { stdout } = runCommand('analyzeSwings.js', 'missing.mp4', 'blank.mp4');

    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { filePath: 'missing.mp4', status: 'failed', failureCode: 'UNREADABLE_VIDEO' },
      {
        filePath: 'blank.mp4',
        status: 'failed',
        failureCode: 'NO_PERSON',
        cameraView: null,
        phases: [],
      },
    ]);
  });

  test('exits with status 1 and names a file that it cannot read', () => {
    expect(runCommand('analyzeSwings.js', 'missing.mp4')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/Cannot read missing\.mp4: .*No such file/),
    });
  });
});

describe('swing:evaluate', () => {
  test('prints the PCE of a labelled directory', async () => {
    const label = {
      file: path.basename(await videos.renderSample()),
      fps: 30,
      view: 'face-on',
      isLeftHanded: false,
      // Address and finish are labelled wrongly, so four of the six phases are correct.
      frameIndexes: { address: 0, takeaway: 42, top: 54, downswing: 59, impact: 62, finish: 110 },
    };
    await writeFile(videos.getPath('labels.json'), JSON.stringify([label]));

    const { stdout } = runCommand('evaluateSwings.js', '.');

    expect(
      stdout
        .match(/PCE .*/)[0]
        .match(/[\d.]+/g)
        .map(Number),
    ).toEqual([0, 100, 100, 100, 100, 0, 66.7, 100]);
  });

  test('exits with status 1 and names a missing labels file', () => {
    expect(runCommand('evaluateSwings.js', 'missing')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('missing/labels.json'),
    });
  });
});
