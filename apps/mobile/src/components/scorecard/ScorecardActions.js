import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Button, Row } from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useCurrentHole } from '../../hooks/rounds/useRound.js';
import { roundPropType } from '../propTypes.js';

/** The previous hole, and the main action: the next hole's map, Finish, or Done after a correction. */
export function ScorecardActions({ round, isComplete, onFinish }) {
  const navigation = useNavigation();
  const hasMap = useCourse(round.courseId).data?.hasMap;
  const { previousHole, nextHole, goToHole } = useCurrentHole(round);

  function getMainAction() {
    if (round.status === 'finished' || (round.status === 'abandoned' && !isComplete)) {
      return { label: 'Done', onPress: () => navigation.goBack() };
    }
    if (isComplete || !nextHole) {
      return { label: 'Finish round', onPress: onFinish };
    }
    return {
      label: 'Next hole',
      onPress() {
        goToHole(nextHole.number);
        if (hasMap) {
          navigation.popTo('HoleMap', { roundId: round.id });
        }
      },
    };
  }

  return (
    <Row gap="sm" align="stretch">
      {previousHole && (
        <Button
          label={`Hole ${previousHole.number}`}
          icon="chevron-back"
          variant="secondary"
          onPress={() => goToHole(previousHole.number)}
        />
      )}
      {nextHole && (isComplete || round.status !== 'active') && (
        <Button
          label="Next hole"
          icon="chevron-forward"
          variant="secondary"
          isIconOnly
          onPress={() => goToHole(nextHole.number)}
        />
      )}
      <Button isFlexible {...getMainAction()} />
    </Row>
  );
}

ScorecardActions.propTypes = {
  round: roundPropType.isRequired,
  isComplete: PropTypes.bool.isRequired,
  onFinish: PropTypes.func.isRequired,
};
