import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { selectEventRound, selectIsPlayable } from '../../services/events/eventRounds.js';
import { useCourse } from '../courses/useCourse.js';
import { useRoundNavigation } from '../rounds/useRoundNavigation.js';

/** Returns the props of the button below the leaderboard of `event`, or null when it has none. */
export function useMainAction(event) {
  const navigation = useNavigation();
  const { roundStore } = useSession();
  const { resumeRound, showSummary } = useRoundNavigation();
  const round = useStore(roundStore.store, (state) => selectEventRound(state, event));
  const isPlayable = useStore(roundStore.store, (state) => selectIsPlayable(state, event));
  const { id: eventId, courseId } = event;
  // Stores the course, so that the round can start without signal.
  useCourse(isPlayable ? courseId : null);

  if (event.status === 'closed') {
    const onPress = () => navigation.navigate('EventResult', { eventId });
    return { label: 'Share result', icon: 'share-outline', onPress };
  }
  if (isPlayable) {
    const onPress = () => navigation.navigate('RoundSetup', { courseId, eventId });
    return { label: 'Start round', onPress };
  }
  if (!round) {
    return null;
  }
  return round.status === 'active'
    ? { label: 'Resume round', onPress: () => resumeRound(round) }
    : { label: 'Your round', variant: 'secondary', onPress: () => showSummary(round.id) };
}
