import { SWING_FAILURE_CODES } from '@pipit/domain/swings';
import { failSwing, processSwing } from '../services/swings.analysis.service.js';

/** Throwing makes the queue retry the job. */
export async function runSwingAnalysis(dependencies, { swingId }) {
  const startMs = performance.now();
  try {
    await processSwing(dependencies, swingId);
  } catch (error) {
    dependencies.logger.error({ error, swingId }, 'Swing analysis failed');
    throw error;
  }

  const durationMs = Math.round(performance.now() - startMs);
  dependencies.logger.info({ swingId, durationMs }, 'Swing analysis completed');
}

/** Ends a swing whose analysis threw, timed out or lost its worker on every attempt. */
export function abandonSwingAnalysis(dependencies, { swingId }) {
  return failSwing(dependencies, swingId, SWING_FAILURE_CODES.analysisError);
}
