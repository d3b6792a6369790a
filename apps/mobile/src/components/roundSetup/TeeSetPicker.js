import { sumBy } from '@pipit/domain/common';
import { calculateHoleLengthM } from '@pipit/domain/courses';
import PropTypes from 'prop-types';
import { ChipGroup, Field } from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatDistance, joinDetails } from '../../utils/format.js';
import { coursePropType } from '../propTypes.js';

export function TeeSetPicker({ course, value, onChange }) {
  const { units } = useUser();
  const { courseRating, slopeRating } = course.teeSets.find(({ name }) => name === value);
  const hint = joinDetails(
    course.hasMap &&
      formatDistance(
        sumBy(course.holes, (hole) => calculateHoleLengthM(hole, value)),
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
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
