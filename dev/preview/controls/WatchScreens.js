import { countUnsyncedHoles, getCurrentHole, measureHole, planStep } from '@pipit/domain/watch';
import { Mascot } from '@pipit/mobile/src/design-system/components/Mascot.js';
import { formatCount } from '@pipit/mobile/src/utils/format.js';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { phonePositionStore, stepWatchField, watchStore } from '../adapters/watch.js';
import { deviceStore } from '../deviceStore.js';

const STATUS_TEXTS = {
  denied: 'From the tee · Location off',
  searching: 'From the tee · Finding GPS',
  fromTee: 'From the tee',
  weak: 'Weak GPS',
};

function describeReading({ status, adjusted }, units) {
  if (status !== 'live') {
    return STATUS_TEXTS[status];
  }
  const unitName = units === 'yd' ? 'Yards' : 'Meters';
  return adjusted === null ? `${unitName} to the green` : `Plays ${adjusted} ${units}`;
}

function useReading(map, units) {
  const { position, accuracyM, watchGps } = useStore(deviceStore);
  const phonePosition = useStore(phonePositionStore, (state) => state.position);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const ownPosition = position && { ...position, accuracyM, timestampMs: nowMs };
  return (
    map &&
    measureHole(map, {
      position: watchGps === 'granted' ? ownPosition : phonePosition,
      isDenied: watchGps === 'denied',
      units,
      nowMs,
    })
  );
}

function StepButton({ field, delta, ...props }) {
  const canStep = useStore(watchStore, (state) => planStep(state, field, delta) !== null);
  return (
    <button
      type="button"
      disabled={!canStep}
      onClick={() => stepWatchField(field, delta)}
      {...props}
    />
  );
}

StepButton.propTypes = { field: PropTypes.string.isRequired, delta: PropTypes.number.isRequired };

function Counter({ field, label }) {
  const value = useStore(watchStore, (state) => getCurrentHole(state)?.[field]);

  return (
    <div className="watch-row">
      <StepButton field={field} delta={-1} className="watch-key" aria-label={`Fewer ${field}`}>
        −
      </StepButton>
      <div>
        <output aria-label={label}>{value ?? '–'}</output>
        <small>{label}</small>
      </div>
      <StepButton field={field} delta={1} className="watch-key" aria-label={`More ${field}`}>
        +
      </StepButton>
    </div>
  );
}

Counter.propTypes = { field: PropTypes.string.isRequired, label: PropTypes.string.isRequired };

function SyncStatus() {
  const holeCount = useStore(watchStore, countUnsyncedHoles);
  return (
    holeCount > 0 && (
      <small className="watch-sync">{formatCount(holeCount, 'hole')} waiting to sync</small>
    )
  );
}

export function NoRoundScreen() {
  return (
    <div className="watch">
      <Mascot size={72} />
      <h3>No round</h3>
      <p>Start a round in Pipit on your phone.</p>
      <SyncStatus />
    </div>
  );
}

export function WatchHoleScreen() {
  const state = useStore(watchStore);
  const { number, par, map } = getCurrentHole(state);
  const reading = useReading(map, state.snapshot.units);

  return (
    <div className="watch" role="group" aria-label="Watch Hole" data-status={reading?.status}>
      <h3>{`Hole ${number} · Par ${par}`}</h3>
      <div className="watch-row">
        <StepButton field="hole" delta={-1} className="watch-arrow" aria-label="Previous hole">
          ‹
        </StepButton>
        {reading ? (
          <div className="watch-distances">
            <output aria-label="Back">{reading.back}</output>
            <output aria-label="Center">{reading.center}</output>
            <output aria-label="Front">{reading.front}</output>
          </div>
        ) : (
          <p>No distances for this course</p>
        )}
        <StepButton field="hole" delta={1} className="watch-arrow" aria-label="Next hole">
          ›
        </StepButton>
      </div>
      {reading && <p>{describeReading(reading, state.snapshot.units)}</p>}
      <SyncStatus />
    </div>
  );
}

export function WatchScoreScreen() {
  const state = useStore(watchStore);
  const { number, par } = getCurrentHole(state);

  return (
    <div className="watch" role="group" aria-label="Watch Score">
      <h3>{`Hole ${number} · Par ${par}`}</h3>
      <Counter field="strokes" label="Strokes" />
      <Counter field="putts" label="Putts" />
      {planStep(state, 'hole', 1) ? (
        <StepButton field="hole" delta={1} className="watch-action">
          Next hole
        </StepButton>
      ) : (
        <p>Finish on your phone</p>
      )}
      <SyncStatus />
    </div>
  );
}
