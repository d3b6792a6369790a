import { sumBy } from '@pipit/domain/common';
import { calculateHoleLengthM } from '@pipit/domain/courses';
import { findCourseHole, listHoleNumbers } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { ChipGroup, Field } from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatDistance, joinDetails } from '../../utils/format.js';
import { coursePropType, roundPropType } from '../propTypes.js';

export function TeeSetPicker({ course, setup, onChange }) {
  const value = setup.teeSet;
  const holes = listHoleNumbers(setup.startHole, setup.holeCount).map((number) =>
    findCourseHole(course.holes, number),
  );
  const { units } = useUser();
  const { courseRating, slopeRating } = course.teeSets.find(({ name }) => name === value);
  const hint = joinDetails(
    course.hasMap &&
      formatDistance(
        sumBy(holes, (hole) => calculateHoleLengthM(hole, value)),
        units,
      ),
    courseRating && `Rating ${courseRating.toFixed(1)}`,
    slopeRating && `Slope ${slopeRating}`,
  );

  return (
    <Field label="Tees" hint={hint}>
      <ChipGroup
        label="Tees"
        options={course.teeSets.map(({ name }) => ({ value: name, label: name }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

TeeSetPicker.propTypes = {
  course: coursePropType.isRequired,
  setup: roundPropType.isRequired,
  onChange: PropTypes.func.isRequired,
};
