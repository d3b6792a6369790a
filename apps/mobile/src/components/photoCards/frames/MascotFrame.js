import { View } from 'react-native';
import { BRAND_COLORS, Column, Mascot, Row } from '../../../design-system/index.js';
import { joinDetails } from '../../../utils/format.js';
import { contentPropType } from '../propTypes.js';
import { CardText, CourseName } from './CardText.js';
import { useCardStyles } from './cardUnits.js';
import { NineRow } from './NineRow.js';
import { Wordmark } from './Wordmark.js';

export const MASCOT_PANEL_HEIGHT = 148;

const STYLES = {
  wordmark: { top: 14, left: 14 },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    // The panel overlaps the photo, so that rounding leaves no seam.
    minHeight: MASCOT_PANEL_HEIGHT + 1,
    paddingBottom: 14,
    backgroundColor: BRAND_COLORS.navy,
  },
  mascot: { position: 'absolute', top: -68, right: 6, width: 108, transform: [{ scaleX: -1 }] },
  summary: { flexGrow: 1, gap: 12, paddingLeft: 16, paddingRight: 88, paddingVertical: 4 },
  nines: { height: 55, justifyContent: 'center', gap: 7, paddingHorizontal: 11 },
};

export function MascotFrame({ content: { courseName, strokes, toPar, details, nines } }) {
  const styles = useCardStyles(STYLES);

  return (
    <>
      <Wordmark style={styles.wordmark} />
      <View style={styles.panel}>
        <Row style={styles.summary}>
          <CardText size={58} color="onHero">
            {strokes}
          </CardText>
          <Column isFlexible>
            <CourseName name={courseName} sizes={[23, 18, 14]} color="onHero" />
            <CardText size={11} font="medium" color="onHeroSecondary">
              {joinDetails(toPar, details)}
            </CardText>
          </Column>
        </Row>
        <View style={styles.nines}>
          {nines.length === 1 && (
            <NineRow holes={nines[0]} field="number" color="onHeroSecondary" />
          )}
          {nines.map((holes) => (
            <NineRow key={holes[0].number} holes={holes} field="strokes" color="accent" />
          ))}
        </View>
        <View style={styles.mascot}>
          <Mascot size={styles.mascot.width} />
        </View>
      </View>
    </>
  );
}

MascotFrame.propTypes = { content: contentPropType.isRequired };
