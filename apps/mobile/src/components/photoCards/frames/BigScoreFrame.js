import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BRAND_COLORS, Column, Row, THEMES } from '../../../design-system/index.js';
import { contentPropType } from '../propTypes.js';
import { CardText, CourseName } from './CardText.js';
import { useCardStyles } from './cardUnits.js';
import { Wordmark } from './Wordmark.js';

// The scrim leaves the top half clear, and keeps the white text legible over a white photo.
const SCRIM_STOPS = [
  { offset: 0.46, stopOpacity: 0 },
  { offset: 0.54, stopOpacity: 0.16 },
  { offset: 0.65, stopOpacity: 0.56 },
  { offset: 0.78, stopOpacity: 0.8 },
  { offset: 1, stopOpacity: 0.95 },
];

const STYLES = {
  wordmark: { top: 14, left: 14 },
  content: { position: 'absolute', left: 18, right: 18, bottom: 14 },
  // The margin takes back the empty space below the total's baseline.
  summary: { gap: 12, marginBottom: -14 },
  course: { gap: 2, paddingBottom: 26 },
  toPar: {
    minWidth: 34,
    marginBottom: 4,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 2,
    borderRadius: 8,
    backgroundColor: BRAND_COLORS.orange,
  },
  highlights: { paddingTop: 8, borderTopWidth: 1, borderColor: THEMES.light.colors.heroTrack },
  highlight: { flexGrow: 1, gap: 4 },
};

function Scrim() {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {SCRIM_STOPS.map((stop) => (
            <Stop key={stop.offset} stopColor={BRAND_COLORS.navy} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function BigScoreFrame({ content: { courseName, strokes, toPar, details, highlights } }) {
  const styles = useCardStyles(STYLES);

  return (
    <>
      <Scrim />
      <Wordmark style={styles.wordmark} />
      <View style={styles.content}>
        <Row align="flex-end" style={styles.summary}>
          <CardText size={strokes < 100 ? 150 : 120} color="onHero">
            {strokes}
          </CardText>
          <Column align="flex-start" isFlexible style={styles.course}>
            <View style={styles.toPar}>
              <CardText size={22} color="onAccent">
                {toPar}
              </CardText>
            </View>
            <CourseName name={courseName} sizes={[25, 20, 15]} color="onHero" />
            <CardText size={11} font="medium" color="onHero">
              {details}
            </CardText>
          </Column>
        </Row>
        {highlights.length > 0 && (
          <Row style={styles.highlights}>
            {highlights.map(({ value, label }) => (
              <Row key={label} align="baseline" style={styles.highlight}>
                <CardText size={21} color="accent">
                  {value}
                </CardText>
                <CardText size={11} font="medium" color="onHero">
                  {label}
                </CardText>
              </Row>
            ))}
          </Row>
        )}
      </View>
    </>
  );
}

BigScoreFrame.propTypes = { content: contentPropType.isRequired };
