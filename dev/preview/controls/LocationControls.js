import { densifyPath } from '@pipit/domain/caddie';
import { offsetPoint } from '@pipit/domain/geometry';
import { useEffect } from 'react';
import { HERON_LAKES } from '../../courses/designs.js';
import { deviceStore } from '../deviceStore.js';
import { DeviceSelect, DeviceSwitch } from './DeviceInputs.js';
import { useStoredHole } from './useStoredHole.js';

function moveTo(position) {
  deviceStore.setState({ position });
}

export function LocationControls() {
  const hole = useStoredHole();
  const path = hole && densifyPath(hole.lineOfPlay, 1);

  useEffect(() => {
    const { position, movesToEachTee } = deviceStore.getState();
    moveTo(hole && movesToEachTee ? hole.lineOfPlay[0] : (position ?? HERON_LAKES.clubhouse));
  }, [hole]);

  return (
    <section>
      <h2>GPS</h2>
      <p>
        {hole
          ? `${hole.courseName}, hole ${hole.holeNumber}`
          : 'Start a round on a mapped course to walk its holes.'}
      </p>
      {hole && (
        <label htmlFor="walk">
          Walk to the green
          <input
            key={`${hole.roundId}:${hole.holeNumber}`}
            id="walk"
            type="range"
            max={path.length - 1}
            defaultValue={0}
            onChange={({ target }) => moveTo(path[target.valueAsNumber])}
          />
        </label>
      )}
      <DeviceSwitch label="Move to the tee when the hole changes" field="movesToEachTee" />
      <DeviceSelect label="Accuracy (m)" field="accuracyM" values={[4, 15, 30]} />
      <button
        type="button"
        onClick={() => moveTo(offsetPoint(deviceStore.getState().position, 180, 3000))}
      >
        Drive 3 km away
      </button>
    </section>
  );
}
