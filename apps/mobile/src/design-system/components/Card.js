import PropTypes from 'prop-types';
import { createStyleHook, stylePropType } from '../theming.js';
import { RADII, SPACING } from '../tokens.js';
import { Column } from './Layout.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth,
    overflow: 'hidden',
  },
  hero: { backgroundColor: colors.hero, borderRadius: RADII.hero, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
}));

/** A surface that takes the props of `Column`. */
export function Card({ isHero = false, isPadded = true, style, ...props }) {
  const styles = useStyles();
  return (
    <Column
      style={[isHero ? styles.hero : styles.card, isPadded && styles.padded, style]}
      {...props}
    />
  );
}

Card.propTypes = { isHero: PropTypes.bool, isPadded: PropTypes.bool, style: stylePropType };
