import { findNearestPhaseIndex } from '@pipit/domain/swings';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePlatform } from '../../context/PlatformContext.js';
import { PhasePage } from './PhasePage.js';
import { PhaseTabs } from './PhaseTabs.js';
import { playbackPropType, swingPropType } from './propTypes.js';

const styles = StyleSheet.create({ fill: { flex: 1 } });

const MemoizedPhasePage = memo(PhasePage);

/** The tabs and pages of the six phases. The open one is the nearest to the time of `playback`. */
export function PhasePager({ swing, playback }) {
  const { Pager } = usePlatform().pager;
  const phaseIndex = useStore(playback.store, (state) =>
    findNearestPhaseIndex(swing.phases, state.timeMs),
  );

  return (
    <>
      <PhaseTabs phases={swing.phases} selectedIndex={phaseIndex} onSelect={playback.showPhase} />
      <Pager pageIndex={phaseIndex} style={styles.fill} onSwipe={playback.showPhase}>
        {swing.phases.map((phase, index) => (
          <View key={phase.name} aria-hidden={index !== phaseIndex} style={styles.fill}>
            <MemoizedPhasePage swing={swing} phase={phase} onSelectPhase={playback.showPhase} />
          </View>
        ))}
      </Pager>
    </>
  );
}

PhasePager.propTypes = { swing: swingPropType.isRequired, playback: playbackPropType.isRequired };
