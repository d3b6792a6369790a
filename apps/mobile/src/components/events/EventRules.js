import { usesHandicap } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import {
  Field,
  ListGroup,
  ListRow,
  SegmentedControl,
  Stepper,
  SwitchRow,
} from '../../design-system/index.js';
import { SCORING_FORMAT_OPTIONS } from '../roundSetup/RoundRules.js';
import { eventPropType } from './propTypes.js';

const FORMAT_HINTS = {
  stroke: 'Fewest strokes wins. Handicaps are not used.',
  net: 'Fewest strokes after handicap wins.',
  stableford: 'Most points wins, with two for a net par. Players can pick up.',
};

const EIGHTEEN_HOLES = { value: '18', label: '18 holes', holeCount: 18, startHole: 1 };
const FRONT_NINE = { value: 'front', label: 'Front 9', holeCount: 9, startHole: 1 };
const BACK_NINE = { value: 'back', label: 'Back 9', holeCount: 9, startHole: 10 };

/** The holes, format and tie rule of a new event. `onChange` receives the changed fields. */
export function EventRules({ rules, isNineHoleCourse, onChange }) {
  const holeOptions = isNineHoleCourse
    ? [EIGHTEEN_HOLES, { ...FRONT_NINE, label: '9 holes' }]
    : [EIGHTEEN_HOLES, FRONT_NINE, BACK_NINE];
  const selectedHoles =
    holeOptions.find(
      ({ holeCount, startHole }) => holeCount === rules.holeCount && startHole === rules.startHole,
    ) ?? FRONT_NINE;

  const handleHolesChange = (value) => {
    const { holeCount, startHole } = holeOptions.find((option) => option.value === value);
    onChange({ holeCount, startHole });
  };

  return (
    <>
      <Field label="Holes">
        <SegmentedControl
          label="Holes"
          options={holeOptions}
          value={selectedHoles.value}
          onChange={handleHolesChange}
        />
      </Field>
      <Field label="Format" hint={FORMAT_HINTS[rules.scoringFormat]}>
        <SegmentedControl
          label="Format"
          options={SCORING_FORMAT_OPTIONS}
          value={rules.scoringFormat}
          onChange={(scoringFormat) => onChange({ scoringFormat })}
        />
      </Field>
      <ListGroup>
        {usesHandicap(rules.scoringFormat) && (
          <ListRow
            title="Allowance"
            subtitle="% of handicap"
            trailing={
              <Stepper
                label="allowance"
                value={rules.allowancePercent}
                min={0}
                max={100}
                step={5}
                onChange={(allowancePercent) => onChange({ allowancePercent })}
              />
            }
          />
        )}
        <SwitchRow
          title="Countback"
          subtitle="Settles final ties on the last 9, 6, 3 and 1 holes"
          isOn={rules.usesCountback}
          onChange={(usesCountback) => onChange({ usesCountback })}
        />
        <SwitchRow
          title="Competition mode"
          subtitle="Hides elevation and club advice for every player"
          isOn={rules.requiresCompetitionMode}
          onChange={(requiresCompetitionMode) => onChange({ requiresCompetitionMode })}
        />
      </ListGroup>
    </>
  );
}

EventRules.propTypes = {
  rules: eventPropType.isRequired,
  isNineHoleCourse: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
