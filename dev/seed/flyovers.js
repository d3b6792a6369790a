import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { getCourseCard } from '@pipit/server/services/courses.read.service.js';

const RENDERER_URL = new URL('../courses/renderFlyovers.js', import.meta.url);

/**
 * Renders and attaches a flyover for each mapped hole that lacks one, or only for `holeNumbers`.
 * The work runs in a process of the lowest priority, which its ffmpeg processes inherit.
 */
export async function seedFlyovers({ config, database }, courseId, holeNumbers) {
  const { holes } = await getCourseCard({ database }, null, courseId);
  const missingNumbers = holes
    .filter((hole) => hole.greenCenter && !hole.videoUrl)
    .map((hole) => hole.number)
    .filter((number) => holeNumbers?.includes(number) ?? true);
  if (missingNumbers.length === 0) {
    return;
  }

  const child = fork(RENDERER_URL, [courseId, ...missingNumbers], {
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      MEDIA_DIRECTORY: config.mediaDirectory,
    },
    execArgv: [],
  });
  setPriority(child.pid, constants.priority.PRIORITY_LOW);
  // The status is null when a signal such as Ctrl-C ends the process.
  const [exitStatus] = await once(child, 'exit');
  if (exitStatus) {
    throw new Error(
      `Rendering the flyovers of courseId ${courseId} exited with status ${exitStatus}`,
    );
  }
}
