import PropTypes from 'prop-types';
import { Image, StyleSheet, View } from 'react-native';
import { BRAND_COLORS, ThemeContext } from '../../design-system/index.js';
import { calculatePhotoBounds } from '../../services/photoCards/photoCrop.js';
import { Backdrop } from './frames/Backdrop.js';
import { CARD_ASPECT_RATIO, CARD_SIZE, CardScaleContext } from './frames/cardUnits.js';
import { FRAMES, getPhotoViewport } from './frames/index.js';
import { designPropType } from './propTypes.js';

const styles = StyleSheet.create({
  card: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: BRAND_COLORS.feather },
  photo: { position: 'absolute' },
});

/** Draws `design` at `width` points. `photoLayer` replaces the photo, whose `Image` takes `imageProps`. */
export function CardArtwork({ design, width, photoLayer, imageProps, ...props }) {
  const { content, frameId, photo, crop } = design;
  const { Overlay, theme, getPanelHeight, groundHeight } = FRAMES[frameId];
  const viewport = getPhotoViewport(design, width);

  const renderPhoto = () =>
    photoLayer ?? (
      <Image
        source={{ uri: photo.uri }}
        fadeDuration={0}
        style={[styles.photo, calculatePhotoBounds(photo, viewport, crop)]}
        {...imageProps}
      />
    );

  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.card, { width, height: width / CARD_ASPECT_RATIO }]}
      {...props}
    >
      <ThemeContext value={theme}>
        <CardScaleContext value={width / CARD_SIZE.width}>
          {photo ? (
            renderPhoto()
          ) : (
            <Backdrop groundHeight={getPanelHeight(content) + groundHeight} />
          )}
          <View testID="card-overlay" style={StyleSheet.absoluteFill}>
            <Overlay content={content} />
          </View>
        </CardScaleContext>
      </ThemeContext>
    </View>
  );
}

CardArtwork.propTypes = {
  design: designPropType.isRequired,
  width: PropTypes.number.isRequired,
  photoLayer: PropTypes.node,
  imageProps: PropTypes.shape({}),
};
