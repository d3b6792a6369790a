import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';
import { stylePropType } from '../theming.js';

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

Touchable.propTypes = { isDisabled: PropTypes.bool, style: stylePropType };
