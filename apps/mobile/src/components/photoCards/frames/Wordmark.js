import { View } from 'react-native';
import { BRAND_COLORS, stylePropType } from '../../../design-system/index.js';
import { CardText } from './CardText.js';
import { useCardStyles } from './cardUnits.js';

const STYLES = {
  wordmark: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingTop: 2,
    paddingBottom: 4,
    borderRadius: 12,
    backgroundColor: BRAND_COLORS.navy,
  },
};

/** The app's name on its own ground, so that it reads over any photo. `style` positions it. */
export function Wordmark({ style }) {
  return (
    <View style={[useCardStyles(STYLES).wordmark, style]}>
      <CardText size={15} color="onHero">
        Pipit
      </CardText>
    </View>
  );
}

Wordmark.propTypes = { style: stylePropType.isRequired };
