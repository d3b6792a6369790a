import { getCurrentHole } from '@pipit/domain/watch';
import { useStore } from 'zustand';
import { watchStore } from '../adapters/watch.js';
import { DeviceSelect, DeviceSwitch } from './DeviceInputs.js';
import { NoRoundScreen, WatchHoleScreen, WatchScoreScreen } from './WatchScreens.js';

export function WatchControls() {
  const hasRound = useStore(watchStore, (state) => getCurrentHole(state) !== null);

  return (
    <section aria-label="Watch">
      <link rel="stylesheet" href="watch.css" />
      <h2>Watch</h2>
      {hasRound ? (
        <>
          <WatchHoleScreen />
          <WatchScoreScreen />
        </>
      ) : (
        <NoRoundScreen />
      )}
      <DeviceSwitch label="In range of the phone" field="isWatchInRange" />
      <DeviceSelect label="Watch GPS" field="watchGps" values={['granted', 'denied', 'none']} />
    </section>
  );
}
