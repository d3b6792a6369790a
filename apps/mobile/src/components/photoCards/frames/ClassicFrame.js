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

const STYLES = {
  wordmark: { top: 14, left: 14 },
  paper: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 14,
    paddingBottom: 2,
    borderRadius: 10,
    backgroundColor: BRAND_COLORS.white,
  },
  summary: { gap: 10, paddingHorizontal: 12, paddingVertical: 4 },
  result: { gap: 4 },
  row: { paddingLeft: 12, paddingRight: 6 },
  label: { width: 30 },
  holes: { flex: 1 },
  number: { height: 16, backgroundColor: COURSE_COLORS.surround },
  par: { height: 16 },
  strokes: { paddingBottom: 5 },
};

export function ClassicFrame({ content }) {
  const styles = useCardStyles(STYLES);

  return (
    <>
      <Wordmark style={styles.wordmark} />
      <View style={styles.paper}>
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
          <View key={holes[0].number}>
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
    </>
  );
}

ClassicFrame.propTypes = { content: contentPropType.isRequired };
