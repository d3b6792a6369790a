import PropTypes from 'prop-types';
import { Column, Figure, RADII, useTheme } from '../../design-system/index.js';

export const AVATAR_SIZE = 36;

function getInitials(name) {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = AVATAR_SIZE, isHighlighted = false }) {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted ? colors.primaryMuted : colors.surfaceMuted;

  return (
    <Column
      align="center"
      justify="center"
      aria-hidden
      style={{ width: size, height: size, borderRadius: RADII.pill, backgroundColor }}
    >
      <Figure size={Math.round(size * 0.44)} color={isHighlighted ? 'primary' : 'textSecondary'}>
        {getInitials(name)}
      </Figure>
    </Column>
  );
}

Avatar.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  isHighlighted: PropTypes.bool,
};
