import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runFfmpeg } from '@pipit/server/lib/ffmpeg.js';
import express from 'express';
import sharp from 'sharp';
import { renderSampleSwing } from '../swings/sampleSwing.js';
import { drawPhoto } from './photoDrawing.js';
import { PHOTO_SCENES, SWING_SCENES } from './scenes.js';

/** Resolves to the bytes that `writeOutput(outputPath)` writes to a temporary file. */
async function readOutput(fileName, writeOutput) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pipit-sample-media-'));
  try {
    await writeOutput(path.join(directory, fileName));
    return await readFile(path.join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

function renderPhoto(scene) {
  return sharp(Buffer.from(drawPhoto(scene)))
    .jpeg({ quality: 88 })
    .toBuffer();
}

function renderClip(scene) {
  return readOutput('clip.mp4', (outputPath) => renderSampleSwing(outputPath, scene));
}

function renderFirstFrame(scene) {
  return readOutput('frame.jpg', async (outputPath) => {
    const clipPath = `${outputPath}.mp4`;
    await renderSampleSwing(clipPath, { ...scene, frameRate: 1 });
    await runFfmpeg(['-i', clipPath, '-frames:v', '1', outputPath]);
  });
}

/** Returns a handler that sends `renderScene(scenes[name])`, which it renders on first use. */
function serveScenes(scenes, renderScene) {
  const rendersByName = new Map();

  return async (request, response) => {
    const { name } = request.params;
    if (!Object.hasOwn(scenes, name)) {
      response.sendStatus(404);
      return;
    }
    if (!rendersByName.has(name)) {
      rendersByName.set(name, renderScene(scenes[name]));
    }
    response.type(path.extname(request.path)).send(await rendersByName.get(name));
  };
}

/** Serves what the preview's camera films and its photo library holds. */
export function createSampleMediaRouter() {
  return express
    .Router()
    .get('/photos/:name.jpg', serveScenes(PHOTO_SCENES, renderPhoto))
    .get('/swings/:name.jpg', serveScenes(SWING_SCENES, renderFirstFrame))
    .get('/swings/:name.mp4', serveScenes(SWING_SCENES, renderClip));
}
