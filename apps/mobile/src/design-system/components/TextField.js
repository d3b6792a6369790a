import PropTypes from 'prop-types';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { stylePropType, useTheme } from '../theming.js';
import { Button } from './Button.js';
import { Field, useFieldStyles } from './Field.js';
import { Icon } from './Icon.js';

/** A labelled text input. Other props, `ref` included, go to `TextInput`. */
export function TextField({
  label,
  hint,
  error,
  icon,
  isLabelHidden = false,
  isPassword = false,
  enterKeyHint,
  style,
  onBlur,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          enterKeyHint={enterKeyHint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, style]}
          submitBehavior={enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...passwordProps}
          {...props}
        />
        {isPassword && (
          <Button
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            isIconOnly
            style={styles.trailingButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  error: PropTypes.string,
  icon: PropTypes.string,
  isLabelHidden: PropTypes.bool,
  isPassword: PropTypes.bool,
  enterKeyHint: PropTypes.string,
  style: stylePropType,
  onBlur: PropTypes.func,
};

/** A `TextField` bound to the field `name` of a form. `errorMessage` shows while it is invalid. */
export function FormTextField({ control, name, errorMessage, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.invalid ? errorMessage : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

FormTextField.propTypes = {
  control: PropTypes.shape({}).isRequired,
  name: PropTypes.string.isRequired,
  errorMessage: PropTypes.string.isRequired,
};
