import { FRAME_IDS } from '@pipit/domain/photoCards';
import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook, RADII, Row, Text, Touchable } from '../../design-system/index.js';
import { CardArtwork } from './CardArtwork.js';
import { CARD_ASPECT_RATIO, CARD_SIZE } from './frames/cardUnits.js';
import { FRAMES } from './frames/index.js';
import { designPropType } from './propTypes.js';

// Text cannot be laid out at a thumbnail's size, so a larger card is scaled down.
const ARTWORK_WIDTH = CARD_SIZE.width / 2;

const useStyles = createStyleHook(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: 2 },
  outline: { padding: 2, borderWidth: 2.5, borderRadius: RADII.field, borderColor: 'transparent' },
  selectedOutline: { borderColor: colors.primary },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.badge,
  },
}));

/** Shows `design` in each frame, for the user to choose one. */
export function FramePicker({ design, onChange }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const width = Math.floor(Math.min(windowSize.width / 5, windowSize.height / 11));

  return (
    <Row role="radiogroup" aria-label="Frame">
      {FRAME_IDS.map((frameId) => {
        const isSelected = frameId === design.frameId;
        return (
          <Touchable
            key={frameId}
            role="radio"
            aria-label={FRAMES[frameId].label}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange(frameId)}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <View style={[styles.thumbnail, { width, height: width / CARD_ASPECT_RATIO }]}>
                <View style={{ transform: [{ scale: width / ARTWORK_WIDTH }] }}>
                  <CardArtwork design={{ ...design, frameId }} width={ARTWORK_WIDTH} />
                </View>
              </View>
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
            >
              {FRAMES[frameId].label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

FramePicker.propTypes = { design: designPropType.isRequired, onChange: PropTypes.func.isRequired };
