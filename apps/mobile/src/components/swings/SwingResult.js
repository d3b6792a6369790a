import { usePlayback } from '../../hooks/swings/usePlayback.js';
import { ComparisonStage } from './ComparisonStage.js';
import { PhasePager } from './PhasePager.js';
import { PlaybackBar } from './PlaybackBar.js';
import { swingPropType } from './propTypes.js';

/** An analyzed swing. Each part subscribes to the playback, so a frame re-renders only what moves. */
export function SwingResult({ swing }) {
  const playback = usePlayback(swing.phases);

  return (
    <>
      <ComparisonStage swing={swing} playback={playback} />
      <PlaybackBar playback={playback} />
      <PhasePager swing={swing} playback={playback} />
    </>
  );
}

SwingResult.propTypes = { swing: swingPropType.isRequired };
