import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns the function that continues from a chosen course. That is Round Setup, unless the route
 * has `returnTo`: then the screen with that name gets `courseId` merged into its params.
 */
export function useCourseSelection({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const returnTo = useRoute().params?.returnTo;

  return (courseId) => {
    if (returnTo) {
      navigation.popTo(returnTo, { courseId }, { merge: true });
    } else if (replacesScreen) {
      navigation.replace('RoundSetup', { courseId });
    } else {
      navigation.navigate('RoundSetup', { courseId });
    }
  };
}
