import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { CAMERA_VIEWS, SWING_FAILURE_CODES, SWING_PHASE_NAMES } from '@pipit/domain/swings';
import { program } from 'commander';
import { z } from 'zod';
import { runMain } from '../lib/processLifecycle.js';
import { parseInput } from '../lib/validation.js';
import { analyzeSwing } from '../swing-analysis/analyzeSwing.js';
import {
  calculatePce,
  crossValidate,
  FOLD_COUNT,
  judgeClip,
  summarizeChecks,
} from '../swing-analysis/evaluation.js';
import { runWithPoseEstimator } from '../swing-analysis/pose/poseEstimator.js';
import { resolveCallerPath } from './paths.js';

const labelSchema = z.object({
  file: z.string(),
  fps: z.number().positive(),
  view: z.enum(CAMERA_VIEWS),
  isLeftHanded: z.boolean(),
  frameIndexes: z.record(z.enum(SWING_PHASE_NAMES), z.int().nonnegative()),
});

program
  .name('swing:evaluate')
  .description('Prints the percentage of correct events (PCE) of each phase on labelled clips.')
  .argument(
    '<directory>',
    'holds the clips and labels.json: [{ file, fps, view, isLeftHanded, frameIndexes }]',
  )
  .parse();

async function readLabels(labelsPath) {
  try {
    return parseInput(z.array(labelSchema).min(1), JSON.parse(await readFile(labelsPath, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot read ${labelsPath}: ${error.message}`);
  }
}

async function judgeClips(poseEstimator, directory, labels) {
  const clips = [];
  for (const label of labels) {
    const analysis = await analyzeSwing(poseEstimator, path.join(directory, label.file));
    if (analysis.failureCode === SWING_FAILURE_CODES.unreadableVideo) {
      throw new Error(`Cannot read ${label.file}: ${analysis.reason}`);
    }

    const clip = judgeClip(label, analysis);
    clips.push(clip);
    const outcome =
      analysis.failureCode ?? `${clip.hits.filter(Boolean).length} of 6 phases correct`;
    console.error(`${label.file} (${clips.length} of ${labels.length}): ${outcome}`);
  }
  return clips;
}

await runMain(async () => {
  const directory = resolveCallerPath(program.args[0]);
  const labels = await readLabels(path.join(directory, 'labels.json'));
  const clips = await runWithPoseEstimator((poseEstimator) =>
    judgeClips(poseEstimator, directory, labels),
  );
  const printCount = (name, isCounted) =>
    console.log(`${name}: ${clips.filter(isCounted).length} of ${clips.length}`);

  console.table({
    PCE: calculatePce(clips),
    [`PCE, ${FOLD_COUNT}-fold cross-validated`]: calculatePce(crossValidate(clips)),
  });
  printCount('Analyzed', (clip) => clip.status === 'done');
  printCount('Correct view', (clip) => clip.cameraView === clip.label.view);
  printCount(
    'Correct handedness',
    (clip) => clip.handedness === (clip.label.isLeftHanded ? 'left' : 'right'),
  );
  printCount('With an improvement point', (clip) => clip.checks.some((check) => !check.isInRange));
  console.table(summarizeChecks(clips));
});
