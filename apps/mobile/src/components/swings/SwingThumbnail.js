import PropTypes from 'prop-types';
import { Column, createStyleHook, Icon, RADII } from '../../design-system/index.js';
import { StillImage } from './StillImage.js';

export const THUMBNAIL_SIZE = { width: 56, height: 76 };

const useStyles = createStyleHook(({ colors }) => ({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: RADII.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));

/** The still at `thumbnailPath`, or `icon` while there is none. */
export function SwingThumbnail({ thumbnailPath, icon = 'videocam-outline' }) {
  const styles = useStyles();

  return (
    <Column align="center" justify="center" style={styles.thumbnail}>
      <Icon name={icon} size={24} color="textSecondary" />
      {Boolean(thumbnailPath) && <StillImage stillPath={thumbnailPath} />}
    </Column>
  );
}

SwingThumbnail.propTypes = { thumbnailPath: PropTypes.string, icon: PropTypes.string };
