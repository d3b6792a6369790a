import { View } from 'react-native';
import { BRAND_COLORS, Column, COURSE_COLORS, Row } from '../../../design-system/index.js';
import { joinDetails } from '../../../utils/format.js';
import { contentPropType } from '../propTypes.js';
import { CardText, CourseName } from './CardText.js';
import { useCardStyles } from './cardUnits.js';
import { NineRow } from './NineRow.js';
import { Wordmark } from './Wordmark.js';

const ROWS = [
  { field: 'number', label: 'Hole', color: 'onHero' },
  { field: 'par', label: 'Par', color: 'textSecondary' },
  { field: 'strokes', label: 'Score', color: 'text' },
];

const SUMMARY_HEIGHT = 57;
const NINE_HEIGHT = 62;
const MARGIN = 10;

/** Returns the height of the paper below the photo, in card units. */
export function getClassicPanelHeight({ nines }) {
  return SUMMARY_HEIGHT + nines.length * NINE_HEIGHT;
}

const STYLES = {
  wordmark: { top: 2 * MARGIN, left: 2 * MARGIN },
  paper: {
    flex: 1,
    justifyContent: 'flex-end',
    borderWidth: MARGIN,
    borderColor: BRAND_COLORS.white,
  },
  // The panel overlaps the paper's margin and, by its padding, the photo. Rounding leaves no seam.
  panel: {
    margin: -MARGIN,
    paddingHorizontal: MARGIN,
    paddingBottom: 5,
    backgroundColor: BRAND_COLORS.white,
  },
  summary: { minHeight: SUMMARY_HEIGHT, gap: 10, paddingHorizontal: 8, paddingVertical: 4 },
  result: { gap: 4 },
  nine: { height: NINE_HEIGHT },
  row: { paddingLeft: 8, paddingRight: 2 },
  label: { width: 30 },
  holes: { flex: 1 },
  number: { height: 16, backgroundColor: COURSE_COLORS.surround },
  par: { height: 17 },
};

export function ClassicFrame({ content }) {
  const styles = useCardStyles(STYLES);

  return (
    <>
      <Wordmark style={styles.wordmark} />
      <View style={styles.paper}>
        <View style={styles.panel}>
          <Row style={styles.summary}>
            <Column isFlexible>
              <CourseName name={content.courseName} sizes={[21, 17, 14]} />
              <CardText size={10} font="medium" color="textSecondary">
                {joinDetails(content.playerName, content.details)}
              </CardText>
            </Column>
            <Row align="baseline" style={styles.result}>
              <CardText size={42}>{content.strokes}</CardText>
              <CardText size={17} color="primary">
                {content.toPar}
              </CardText>
            </Row>
          </Row>
          {content.nines.map((holes) => (
            <View key={holes[0].number} style={styles.nine}>
              {ROWS.map(({ field, label, color }) => (
                <Row key={field} style={[styles.row, styles[field]]}>
                  <CardText size={9.5} font="semibold" color={color} style={styles.label}>
                    {label}
                  </CardText>
                  <NineRow holes={holes} field={field} color={color} style={styles.holes} />
                </Row>
              ))}
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

ClassicFrame.propTypes = { content: contentPropType.isRequired };
