import { CAMERA_VIEWS } from '@pipit/domain/swings';
import PropTypes from 'prop-types';
import { Button, Column, Row, Text } from '../../design-system/index.js';
import { CAMERA_VIEW_LABELS } from './swingText.js';

const COUNTDOWN_SECONDS = [10, 15, 3];
const HANDEDNESS_LABELS = { right: 'Righty', left: 'Lefty' };
const PLACEMENT_HINTS = {
  'face-on': 'Phone at hip height, facing your chest.',
  'down-the-line': 'Phone behind you, facing the target.',
};

export const DEFAULT_RECORDING_OPTIONS = {
  cameraView: 'face-on',
  handedness: 'right',
  countdownSeconds: COUNTDOWN_SECONDS[0],
};

/** Where to put the phone, and a button that steps through the values of each option. */
export function RecordingOptions({ options, isDisabled, onChange }) {
  const { cameraView, handedness, countdownSeconds } = options;

  const buildButtonProps = (name, values) => ({
    variant: 'hero',
    isCompact: true,
    isFlexible: true,
    isDisabled,
    onPress: () =>
      onChange({ ...options, [name]: values[(values.indexOf(options[name]) + 1) % values.length] }),
  });

  return (
    <Column gap="sm">
      <Text variant="supporting" color="onHero" align="center">
        {PLACEMENT_HINTS[cameraView]}
      </Text>
      <Row gap="sm">
        <Button
          label={CAMERA_VIEW_LABELS[cameraView]}
          aria-label={`View: ${CAMERA_VIEW_LABELS[cameraView]}`}
          icon="swap-horizontal"
          {...buildButtonProps('cameraView', CAMERA_VIEWS)}
        />
        <Button
          label={HANDEDNESS_LABELS[handedness]}
          aria-label={`Guide: ${handedness}-handed`}
          {...buildButtonProps('handedness', Object.keys(HANDEDNESS_LABELS))}
        />
        <Button
          label={`${countdownSeconds}s`}
          aria-label={`Countdown: ${countdownSeconds} seconds`}
          icon="timer-outline"
          {...buildButtonProps('countdownSeconds', COUNTDOWN_SECONDS)}
        />
      </Row>
    </Column>
  );
}

RecordingOptions.propTypes = {
  options: PropTypes.shape({
    cameraView: PropTypes.oneOf(CAMERA_VIEWS),
    handedness: PropTypes.oneOf(Object.keys(HANDEDNESS_LABELS)),
    countdownSeconds: PropTypes.oneOf(COUNTDOWN_SECONDS),
  }).isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
