import { runFfmpeg } from '@pipit/server/lib/ffmpeg.js';
import sharp from 'sharp';
import { createHoleProjection, drawHole } from './holeDrawing.js';

const FRAME_WIDTH = 432;
const FRAME_HEIGHT = 768;
const FRAME_RATE = 24;
const DURATION_SECONDS = 5;

/** The camera sees a trapezoid of ground, whose near edge is inset at each side. */
const VIEW_DEPTH_M = 290;
const VIEW_WIDTH_M = (VIEW_DEPTH_M * FRAME_WIDTH) / FRAME_HEIGHT;
const NEAR_EDGE_INSET = 0.24;
const TEE_MARGIN_M = 12;
const GREEN_MARGIN_M = 85;
const PIXELS_PER_METER = FRAME_HEIGHT / VIEW_DEPTH_M;

/** Returns the ffmpeg filters that move the view up `area`, swinging `bendM` to the right. */
function buildCameraFilters(area, bendM) {
  const progress = `(1-cos(PI*min(1,t/${DURATION_SECONDS - 0.5})))/2`;
  const x = `${PIXELS_PER_METER}*(${-area.left - VIEW_WIDTH_M / 2}+${bendM}*sin(PI*${progress}))`;
  return [
    'format=yuv420p',
    `loop=loop=${FRAME_RATE * DURATION_SECONDS - 1}:size=1`,
    `setpts=N/${FRAME_RATE}/TB`,
    `crop=w=${FRAME_WIDTH}:h=${FRAME_HEIGHT}:x='${x}':y='(ih-oh)*(1-${progress})':exact=1`,
    `perspective=x2=W*${NEAR_EDGE_INSET}:x3=W*${1 - NEAR_EDGE_INSET}`,
  ];
}

/** Writes to `videoPath` a flight from tee to green over a drawing of `hole`, and a PNG beside it. */
export async function renderFlyover(course, hole, videoPath) {
  const { projectPoint } = createHoleProjection(hole);
  const bendM = Math.round(projectPoint(hole.line[Math.floor(hole.line.length / 2)]).x);
  const top = Math.max(0, projectPoint(hole.greenCenter).y - GREEN_MARGIN_M) + VIEW_DEPTH_M;
  const area = {
    left: Math.min(0, bendM) - VIEW_WIDTH_M / 2,
    top,
    widthM: VIEW_WIDTH_M + Math.abs(bendM),
    heightM: top + TEE_MARGIN_M,
  };

  const imagePath = `${videoPath}.png`;
  await sharp(Buffer.from(drawHole(course, hole, area, PIXELS_PER_METER)))
    .png({ compressionLevel: 1 })
    .toFile(imagePath);
  await runFfmpeg([
    ...['-filter_threads', '1', '-framerate', String(FRAME_RATE), '-i', imagePath],
    ...['-vf', buildCameraFilters(area, bendM).join(',')],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '14', '-threads', '1', videoPath],
  ]);
}
