import { SCORING_FORMATS, usesHandicap } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { Banner, Column, Field, Row, SegmentedControl } from '../../design-system/index.js';
import { joinDetails, SCORING_FORMAT_LABELS } from '../../utils/format.js';
import { HOLE_COUNT_OPTIONS } from '../courses/ScorecardEditor.js';
import { coursePropType, roundPropType } from '../propTypes.js';

const START_HOLE_OPTIONS = [1, 10].map((value) => ({ value, label: `Hole ${value}` }));

export const SCORING_FORMAT_OPTIONS = SCORING_FORMATS.map((value) => ({
  value,
  label: SCORING_FORMAT_LABELS[value],
}));

/** The hole count, starting hole and format. Those that an event fixes are stated, not offered. */
export function RoundRules({ course, setup, onChange }) {
  const startHoleField = course.holeCount === 18 && (
    <Field label="Start on">
      <SegmentedControl
        label="Start on"
        options={START_HOLE_OPTIONS}
        value={setup.startHole}
        onChange={(startHole) => onChange({ startHole })}
      />
    </Field>
  );

  if (setup.eventId) {
    const rules = joinDetails(
      setup.holeCount === 18 ? '18 holes' : `Holes ${setup.startHole} to ${setup.startHole + 8}`,
      SCORING_FORMAT_LABELS[setup.scoringFormat],
      usesHandicap(setup.scoringFormat) && `${setup.allowancePercent}% of handicap`,
    );
    return (
      <>
        <Banner tone="primary" icon="trophy-outline" message={rules} />
        {setup.holeCount === 18 && startHoleField}
      </>
    );
  }

  return (
    <>
      <Row gap="md" canWrap>
        <Column style={{ flexGrow: 1 }}>
          <Field label="Holes">
            <SegmentedControl
              label="Holes"
              options={HOLE_COUNT_OPTIONS}
              value={setup.holeCount}
              onChange={(holeCount) => onChange({ holeCount })}
            />
          </Field>
        </Column>
        {startHoleField && <Column style={{ flexGrow: 1 }}>{startHoleField}</Column>}
      </Row>
      <Field label="Format">
        <SegmentedControl
          label="Format"
          options={SCORING_FORMAT_OPTIONS}
          value={setup.scoringFormat}
          onChange={(scoringFormat) => onChange({ scoringFormat })}
        />
      </Field>
    </>
  );
}

RoundRules.propTypes = {
  course: coursePropType.isRequired,
  setup: roundPropType.isRequired,
  onChange: PropTypes.func.isRequired,
};
