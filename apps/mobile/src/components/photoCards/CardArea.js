import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII } from '../../design-system/index.js';
import { CARD_ASPECT_RATIO } from './frames/cardUnits.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
  },
}));

/** Takes the free space of a screen, and renders `children(width)` as the largest card that fits. */
export function CardArea({ children }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that lies under another has no size.
    if (layout.height > 0) {
      setWidth(Math.floor(Math.min(layout.width, layout.height * CARD_ASPECT_RATIO)));
    }
  };

  return (
    <View testID="card-area" style={styles.area} onLayout={handleLayout}>
      {width > 0 && <View style={styles.card}>{children(width)}</View>}
    </View>
  );
}

CardArea.propTypes = { children: PropTypes.func.isRequired };
