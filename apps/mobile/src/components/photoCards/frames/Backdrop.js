import PropTypes from 'prop-types';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS, Landscape } from '../../../design-system/index.js';
import { CARD_SIZE, CardScaleContext } from './cardUnits.js';

const SKY_COLOR = '#9CCBEA';
const CLOUD_PATH = 'M10 30a10 10 0 0 1 2-20 16 16 0 0 1 29-3 12 12 0 0 1 16 7 8 8 0 0 1 1 16z';
const CLOUD_TRANSFORMS = ['translate(40 98)', 'translate(288 40) scale(0.75)'];

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: SKY_COLOR },
  // The ground overlaps the landscape, so that rounding leaves no seam.
  ground: { marginTop: -1, backgroundColor: BRAND_COLORS.grass },
});

/** The drawn course that fills a card with no photo, above `groundHeight` card units of grass. */
export function Backdrop({ groundHeight }) {
  const scale = use(CardScaleContext);

  return (
    <View style={styles.sky}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}>
          {CLOUD_TRANSFORMS.map((transform) => (
            <Path
              key={transform}
              d={CLOUD_PATH}
              transform={transform}
              fill={BRAND_COLORS.white}
              fillOpacity={0.7}
            />
          ))}
        </Svg>
      </View>
      <Landscape hasMascot={false} />
      <View style={[styles.ground, { height: groundHeight * scale }]} />
    </View>
  );
}

Backdrop.propTypes = { groundHeight: PropTypes.number.isRequired };
