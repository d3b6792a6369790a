import PropTypes from 'prop-types';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { Column, Icon, useTheme } from '../../design-system/index.js';
import { CARD_ASPECT_RATIO } from './frames/cardUnits.js';

/** The `image` of a stored card, from `useCardImage`, at `width` points. */
export function StoredCardImage({ image, width }) {
  const { colors } = useTheme();

  return (
    <Column
      align="center"
      justify="center"
      style={{ width, height: width / CARD_ASPECT_RATIO, backgroundColor: colors.surfaceMuted }}
    >
      {image.error && <Icon name="cloud-offline-outline" size={28} color="textSecondary" />}
      {image.isLoading && <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />}
      {image.imageProps && (
        <Image
          accessible
          role="img"
          aria-label="Your photo scorecard"
          style={StyleSheet.absoluteFill}
          {...image.imageProps}
        />
      )}
    </Column>
  );
}

StoredCardImage.propTypes = {
  image: PropTypes.shape({
    error: PropTypes.shape({}),
    isLoading: PropTypes.bool,
    imageProps: PropTypes.shape({}),
  }).isRequired,
  width: PropTypes.number.isRequired,
};
