// Writes the beeps of the swing recorder.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { MOBILE_DIRECTORY } from './paths.js';

const BEEPS_BY_SOUND = {
  countdown: [0, 1, 2].map((startSeconds) => ({
    startSeconds,
    durationSeconds: 0.15,
    frequencyHz: 1047,
  })),
  start: [{ startSeconds: 0, durationSeconds: 0.5, frequencyHz: 2093 }],
  end: [
    { startSeconds: 0, durationSeconds: 0.15, frequencyHz: 1568 },
    { startSeconds: 0.2, durationSeconds: 0.3, frequencyHz: 1047 },
  ],
};

/** Returns an ffmpeg expression for a sine wave that fades in and out, so that it does not click. */
function buildBeepExpression({ startSeconds, durationSeconds, frequencyHz }) {
  const envelope = `clip(100*min(t-${startSeconds},${startSeconds + durationSeconds}-t),0,0.9)`;
  return `${envelope}*sin(2*PI*${frequencyHz}*t)`;
}

for (const [name, beeps] of Object.entries(BEEPS_BY_SOUND)) {
  const { startSeconds, durationSeconds } = beeps.at(-1);
  const source = `aevalsrc='${beeps.map(buildBeepExpression).join('+')}':d=${startSeconds + durationSeconds}`;
  execFileSync('ffmpeg', [
    ...['-loglevel', 'error', '-y', '-f', 'lavfi', '-i', source],
    ...['-c:a', 'aac', '-bitexact', path.join(MOBILE_DIRECTORY, `assets/sounds/${name}.mp4`)],
  ]);
}
