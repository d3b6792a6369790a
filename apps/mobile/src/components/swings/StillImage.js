import PropTypes from 'prop-types';
import { Image, StyleSheet } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource.js';

/** Fills its parent with the still at the API path `stillPath`. A hidden still loads all the same. */
export function StillImage({ stillPath, isHidden = false }) {
  const { data: source } = useMediaSource(stillPath);

  return source ? (
    <Image
      testID={stillPath}
      source={source}
      resizeMethod="resize"
      fadeDuration={0}
      style={[StyleSheet.absoluteFill, isHidden && { opacity: 0 }]}
    />
  ) : null;
}

StillImage.propTypes = { stillPath: PropTypes.string.isRequired, isHidden: PropTypes.bool };
