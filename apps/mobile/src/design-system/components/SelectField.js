import PropTypes from 'prop-types';
import { Field, useFieldStyles } from './Field.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A field that shows the text `value` and opens a picker when pressed. */
export function SelectField({ label, value, placeholder, icon, hint, error, onPress }) {
  const styles = useFieldStyles();
  const text = value ?? placeholder;

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
        onPress={onPress}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={1} style={{ flex: 1 }}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

SelectField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  placeholder: PropTypes.string,
  icon: PropTypes.string,
  hint: PropTypes.string,
  error: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
