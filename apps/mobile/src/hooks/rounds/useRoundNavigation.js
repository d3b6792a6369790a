import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { useUnplayedBooking } from '../bookings/useUnplayedBooking.js';

function findRootNavigation(navigation) {
  const parent = navigation.getParent();
  return parent ? findRootNavigation(parent) : navigation;
}

/** Returns the functions that show a round directly above the tabs, so that Back leaves it. */
export function useRoundNavigation() {
  const navigation = useNavigation();
  const { courseStore } = useSession();

  function openAboveTabs(name, roundId) {
    const rootNavigation = findRootNavigation(navigation);
    const [tabsRoute] = rootNavigation.getState().routes;
    rootNavigation.reset({ index: 1, routes: [tabsRoute, { name, params: { roundId } }] });
  }

  return {
    resumeRound({ id, courseId }) {
      const isScorecardOnly =
        courseStore.store.getState().summariesById[courseId]?.hasMap === false;
      openAboveTabs(isScorecardOnly ? 'Scorecard' : 'HoleMap', id);
    },
    showSummary: (roundId) => openAboveTabs('RoundSummary', roundId),
  };
}

/** Returns the handler of "Start round": Round Setup for today's booking, or else Course Search. */
export function useNewRoundNavigation() {
  const navigation = useNavigation();
  const booking = useUnplayedBooking();

  return () =>
    booking
      ? navigation.navigate('RoundSetup', { courseId: booking.courseId })
      : navigation.navigate('CourseSearch');
}
