import PropTypes from 'prop-types';
import { Button } from './Button.js';
import { Row } from './Layout.js';
import { Figure } from './Text.js';

export function Stepper({ label, value, min, max, step = 1, onChange }) {
  return (
    <Row gap="sm">
      <Button
        label={`Decrease ${label}`}
        icon="remove"
        variant="secondary"
        isIconOnly
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Figure
        size={24}
        align="center"
        aria-label={`${label} ${value}`}
        aria-live="polite"
        style={{ minWidth: 28 }}
      >
        {value}
      </Figure>
      <Button
        label={`Increase ${label}`}
        icon="add"
        variant="secondary"
        isIconOnly
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

Stepper.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  min: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  step: PropTypes.number,
  onChange: PropTypes.func.isRequired,
};
