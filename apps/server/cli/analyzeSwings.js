import { SWING_FAILURE_CODES } from '@pipit/domain/swings';
import { program } from 'commander';
import { runMain } from '../lib/processLifecycle.js';
import { analyzeSwing } from '../swing-analysis/analyzeSwing.js';
import { runWithPoseEstimator } from '../swing-analysis/pose/poseEstimator.js';
import { resolveCallerPath } from './paths.js';

program
  .name('swing:analyze')
  .description(
    'Analyzes whole swing videos, untrimmed, and prints one JSON line for each. Needs no database. Exits with status 1 if a file is unreadable.',
  )
  .argument('<files...>', 'MP4, MOV or WebM videos')
  .parse();

async function analyzeFiles(poseEstimator) {
  for (const [index, filePath] of program.args.entries()) {
    console.error(`Analyzing ${filePath} (${index + 1} of ${program.args.length})`);
    const { video, golfer, reason, ...result } = await analyzeSwing(
      poseEstimator,
      resolveCallerPath(filePath),
    );
    console.log(JSON.stringify({ filePath, ...result }));

    if (result.failureCode === SWING_FAILURE_CODES.unreadableVideo) {
      console.error(`Cannot read ${filePath}: ${reason}`);
      process.exitCode = 1;
    }
  }
}

await runMain(() => runWithPoseEstimator(analyzeFiles));
