import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clampNumber, createRange } from '@pipit/domain/common';
import {
  buildModelBody,
  CAMERA_VIEWS,
  getModelPosture,
  MODEL_PHASE_TIMES_MS,
  MODEL_PICTURE,
  projectModelPoint,
} from '@pipit/domain/swings';
import { runFfmpeg } from '@pipit/server/lib/ffmpeg.js';
import sharp from 'sharp';
import { drawGolfer } from './golferDrawing.js';
import { drawRange } from './rangeDrawing.js';

const VIDEO_SIZE = { width: 540, height: 960 };
const HOLD_SECONDS = 1;
const {
  address: ADDRESS_MS,
  top: TOP_MS,
  impact: IMPACT_MS,
  finish: FINISH_MS,
} = MODEL_PHASE_TIMES_MS;
const BALL_POSITION = buildModelBody(getModelPosture(ADDRESS_MS)).clubHead;

/** Returns 0 until `startMs` and 1 from `endMs`. */
function getProgress(timeMs, startMs, endMs) {
  return clampNumber((timeMs - startMs) / (endMs - startMs), 0, 1);
}

const GOOD_SWING = {
  endMs: FINISH_MS,
  endHoldSeconds: HOLD_SECONDS,
  viewBox: `0 0 ${MODEL_PICTURE.width} ${MODEL_PICTURE.height}`,
  hasGolfer: true,
  getPostureOffsets: () => ({}),
};

/** How the clip with each `fault` differs from the good swing. */
const FAULTS = {
  sway: {
    getPostureOffsets(timeMs) {
      const amount = getProgress(timeMs, 800, TOP_MS) - getProgress(timeMs, TOP_MS, IMPACT_MS);
      return { hipsX: -0.14 * amount, handsX: -0.08 * amount, sideTilt: 4 * amount };
    },
  },
  earlyExtension: {
    getPostureOffsets(timeMs) {
      const amount =
        getProgress(timeMs, 1340, IMPACT_MS) - getProgress(timeMs, IMPACT_MS, FINISH_MS);
      return { hipsZ: 0.17 * amount, forwardBend: -18 * amount };
    },
  },
  emptyScene: { hasGolfer: false, endMs: ADDRESS_MS },
  standingStill: { endMs: ADDRESS_MS },
  endsAtImpact: { endMs: IMPACT_MS, endHoldSeconds: 0 },
  feetCutOff: { viewBox: '117 0 486 864' },
};

function drawFrame({ viewBox, hasGolfer, getPostureOffsets }, cameraView, timeMs) {
  const posture = getModelPosture(timeMs);
  for (const [name, offset] of Object.entries(getPostureOffsets(timeMs))) {
    posture[name] += offset;
  }
  const headTurnRadians = 1.2 * getProgress(timeMs, IMPACT_MS, FINISH_MS - 200);
  const ball = projectModelPoint(BALL_POSITION, cameraView);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${VIDEO_SIZE.width}" height="${VIDEO_SIZE.height}" viewBox="${viewBox}">
    ${drawRange()}
    ${timeMs <= IMPACT_MS ? `<circle cx="${ball.x + 16}" cy="${ball.y}" r="9" fill="#ffffff"/>` : ''}
    ${hasGolfer ? drawGolfer(buildModelBody(posture), { cameraView, headTurnRadians }) : ''}
  </svg>`;
}

/**
 * Writes a portrait H.264 MP4 of a drawn right-handed golfer to `outputPath`. `fault` is null for a
 * good swing. 'sway' (face-on) and 'earlyExtension' (down the line) raise an improvement point.
 * 'emptyScene', 'standingStill', 'endsAtImpact' and 'feetCutOff' make the analysis fail.
 */
export async function renderSampleSwing(
  outputPath,
  { cameraView = 'face-on', fault = null, frameRate = 60 } = {},
) {
  if (!CAMERA_VIEWS.includes(cameraView)) {
    throw new Error(`cameraView ${cameraView} is not one of ${CAMERA_VIEWS.join(', ')}`);
  }
  if (fault !== null && !Object.hasOwn(FAULTS, fault)) {
    throw new Error(`fault ${fault} is not one of ${Object.keys(FAULTS).join(', ')}`);
  }

  const scene = { ...GOOD_SWING, ...FAULTS[fault] };
  const lastFrameIndex = Math.round(((scene.endMs - ADDRESS_MS) * frameRate) / 1000);
  const frameDirectory = await mkdtemp(path.join(tmpdir(), 'pipit-sample-swing-'));
  try {
    await Promise.all(
      createRange(0, lastFrameIndex).map((frameIndex) => {
        const svg = drawFrame(scene, cameraView, ADDRESS_MS + (frameIndex * 1000) / frameRate);
        return sharp(Buffer.from(svg))
          .jpeg({ quality: 95, optimizeCoding: false })
          .toFile(path.join(frameDirectory, `${frameIndex}.jpg`));
      }),
    );
    const holdFilter = `tpad=start_mode=clone:start_duration=${HOLD_SECONDS}:stop_mode=clone:stop_duration=${scene.endHoldSeconds}`;
    await runFfmpeg([
      ...['-framerate', `${frameRate}`, '-i', path.join(frameDirectory, '%d.jpg')],
      ...['-vf', `scale=out_range=tv,format=yuv420p,${holdFilter}`],
      ...['-c:v', 'libx264', '-preset', 'superfast', '-movflags', '+faststart'],
      ...['-f', 'mp4', path.resolve(outputPath)],
    ]);
  } finally {
    await rm(frameDirectory, { recursive: true, force: true });
  }
}
