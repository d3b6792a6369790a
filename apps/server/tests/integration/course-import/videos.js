import { runFfmpeg } from '../../../lib/ffmpeg.js';
import { writeTemporaryFile } from '../../unit/course-import/files.js';

/** Returns the path of a one-second MOV whose codec and odd size phones cannot play. */
export async function createTestVideo() {
  const filePath = await writeTemporaryFile('drone.mov', '');
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', 'testsrc=size=161x91:rate=20:duration=1'],
    ...['-c:v', 'mjpeg', '-movflags', '+faststart', filePath],
  ]);
  return filePath;
}
