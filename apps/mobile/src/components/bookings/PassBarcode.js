import PropTypes from 'prop-types';
import { PixelRatio, StyleSheet, useWindowDimensions } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { Column, Figure, RADII, SPACING } from '../../design-system/index.js';

// Scanners need black bars on white, so these colors ignore the theme.
const BAR_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';

/** The 123 modules of 16 digits in Code 128 set C, and a quiet zone of 10 modules on each side. */
const MODULE_COUNT = 143;
const MAX_MODULE_WIDTH = 3;
const BAR_HEIGHT = 112;

/** The screen margin and the padding of the pass, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

const styles = StyleSheet.create({
  panel: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: BACKGROUND_COLOR,
    borderRadius: RADII.field,
  },
  digits: { color: BAR_COLOR, letterSpacing: 1.5 },
});

/** The Code 128 symbol of `barcode`, with its digits below for typing in. */
export function PassBarcode({ barcode }) {
  const { width } = useWindowDimensions();
  const pixelRatio = PixelRatio.get();
  // A whole number of pixels for each module keeps the edges of the bars sharp.
  const modulePixelCount = Math.floor(((width - HORIZONTAL_INSET) * pixelRatio) / MODULE_COUNT);

  return (
    <Column
      gap="sm"
      align="center"
      accessible
      role="img"
      aria-label={`Barcode ${[...barcode].join(' ')}`}
      accessibilityIgnoresInvertColors
      style={styles.panel}
    >
      {/* React 19 ignores the library's defaultProps, so every option is passed. */}
      <Barcode
        value={barcode}
        format="CODE128C"
        singleBarWidth={Math.min(modulePixelCount / pixelRatio, MAX_MODULE_WIDTH)}
        height={BAR_HEIGHT}
        lineColor={BAR_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
      <Figure size={20} style={styles.digits}>
        {barcode.match(/\d{4}/g).join(' ')}
      </Figure>
    </Column>
  );
}

PassBarcode.propTypes = { barcode: PropTypes.string.isRequired };
