import PropTypes from 'prop-types';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from './themes.js';

export const ThemeContext = createContext(THEMES.light);

export const stylePropType = PropTypes.oneOfType([
  PropTypes.object,
  PropTypes.array,
  PropTypes.bool,
]);

export const colorPropType = PropTypes.oneOf(Object.keys(THEMES.light.colors));

/** Returns `{ colors, borderWidth, isDark }`. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook for the styles that `buildStyles(theme)` describes, built once for each theme. */
export function createStyleHook(buildStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
