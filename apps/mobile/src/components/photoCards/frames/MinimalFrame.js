import { View } from 'react-native';
import { BRAND_COLORS, Row, THEMES } from '../../../design-system/index.js';
import { joinDetails } from '../../../utils/format.js';
import { contentPropType } from '../propTypes.js';
import { CardText, CourseName } from './CardText.js';
import { useCardStyles } from './cardUnits.js';
import { Wordmark } from './Wordmark.js';

const STYLES = {
  wordmark: { right: 14, bottom: 14 },
  label: {
    position: 'absolute',
    top: 14,
    left: 14,
    maxWidth: 272,
    gap: 10,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 0.7,
    borderColor: THEMES.light.colors.border,
    backgroundColor: BRAND_COLORS.white,
  },
  rule: { width: 1.5, height: 30, backgroundColor: BRAND_COLORS.orange },
  course: { flexShrink: 1, paddingVertical: 4 },
};

export function MinimalFrame({ content: { courseName, strokes, toPar, details } }) {
  const styles = useCardStyles(STYLES);

  return (
    <>
      <Row style={styles.label}>
        <CardText size={40}>{strokes}</CardText>
        <View style={styles.rule} />
        <View style={styles.course}>
          <CourseName name={courseName} sizes={[17, 15, 14]} />
          <CardText size={10} font="medium" color="textSecondary">
            {joinDetails(toPar, details)}
          </CardText>
        </View>
      </Row>
      <Wordmark style={styles.wordmark} />
    </>
  );
}

MinimalFrame.propTypes = { content: contentPropType.isRequired };
