import PropTypes from 'prop-types';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCropGesture } from '../../hooks/photoCards/useCropGesture.js';
import { CardArtwork } from './CardArtwork.js';
import { FRAMES, getPhotoViewport } from './frames/index.js';
import { designPropType } from './propTypes.js';

const editorPropTypes = {
  design: designPropType.isRequired,
  width: PropTypes.number.isRequired,
  onCropChange: PropTypes.func.isRequired,
};

function CropEditor({ design, width, onCropChange }) {
  const { photo, crop } = design;
  const viewport = getPhotoViewport(design, width);
  const { gesture, photoStyle } = useCropGesture({ photo, viewport, crop, onCropChange });

  const photoLayer = (
    <Animated.View testID="card-photo" style={photoStyle}>
      <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <CardArtwork design={design} width={width} photoLayer={photoLayer} />
      </View>
    </GestureDetector>
  );
}

CropEditor.propTypes = editorPropTypes;

/** The card as it will be rendered. A drag moves its photo, and a pinch or double tap zooms it. */
export function CardEditor({ design, width, onCropChange }) {
  const { content, frameId, photo } = design;

  return (
    <View
      accessible
      role="img"
      aria-label={`${FRAMES[frameId].label} scorecard: ${content.strokes}, ${content.toPar}, at ${content.courseName}`}
    >
      {photo ? (
        <CropEditor key={photo.uri} design={design} width={width} onCropChange={onCropChange} />
      ) : (
        <CardArtwork design={design} width={width} />
      )}
    </View>
  );
}

CardEditor.propTypes = editorPropTypes;
