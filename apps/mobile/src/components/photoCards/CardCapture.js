import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { AppError } from '../../services/errors.js';
import { CardArtwork } from './CardArtwork.js';
import { designPropType } from './propTypes.js';

const IMAGE_WIDTH_PIXELS = 1080;
const CAPTURE_OPTIONS = { format: 'jpg', quality: 0.95 };

const styles = StyleSheet.create({ clip: { position: 'absolute', inset: 0, overflow: 'hidden' } });

/**
 * Draws `design` behind a screen and, once its photo has loaded, calls `onCapture` with a temporary
 * JPEG. The card is laid out 1080 physical pixels wide and captured at its own size, because
 * view-shot's `width` option is in points on iOS and only stretches a finished bitmap on Android.
 */
export function CardCapture({ design, onCapture, onError }) {
  const cardRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(!design.photo);

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    // The native views are mounted by the next frame.
    const frameRequestId = requestAnimationFrame(() =>
      captureRef(cardRef, CAPTURE_OPTIONS).then(onCapture, (cause) =>
        onError(new AppError('STORAGE_FAILED', 'Cannot write the captured card', { cause })),
      ),
    );
    return () => cancelAnimationFrame(frameRequestId);
  }, [isLoaded, onCapture, onError]);

  return (
    <View style={styles.clip}>
      <CardArtwork
        ref={cardRef}
        design={design}
        width={IMAGE_WIDTH_PIXELS / PixelRatio.get()}
        testID="captured-card"
        imageProps={{
          testID: 'captured-photo',
          onLoad: () => setIsLoaded(true),
          onError: () =>
            onError(new AppError('PHOTO_UNREADABLE', `Cannot load ${design.photo.uri}`)),
        }}
      />
    </View>
  );
}

CardCapture.propTypes = {
  design: designPropType.isRequired,
  onCapture: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};
