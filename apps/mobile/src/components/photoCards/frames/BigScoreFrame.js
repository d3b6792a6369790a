import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BRAND_COLORS, Column, Row, THEMES } from '../../../design-system/index.js';
import { contentPropType } from '../propTypes.js';
import { CardText, CourseName } from './CardText.js';
import { useCardStyles } from './cardUnits.js';

// A deep blue reads as sky, and gives the white total a contrast of 3 over a white photo.
const SCRIM_COLOR = '#0B3270';
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.82 },
  { offset: 0.32, stopOpacity: 0.52 },
  { offset: 0.48, stopOpacity: 0.16 },
  { offset: 0.62, stopOpacity: 0 },
];

const STYLES = {
  result: { position: 'absolute', top: -22, left: 0, right: 0, gap: 8 },
  toPar: {
    marginBottom: 34,
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingBottom: 2,
    borderRadius: 9,
    backgroundColor: BRAND_COLORS.orange,
  },
  panel: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 14,
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: THEMES.light.colors.mapPanel,
  },
  summary: { gap: 12 },
  highlights: { paddingTop: 6, borderTopWidth: 0.7, borderColor: THEMES.light.colors.heroTrack },
  highlight: { flexGrow: 1, gap: 4 },
};

function SkyScrim() {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {SCRIM_STOPS.map((stop) => (
            <Stop key={stop.offset} stopColor={SCRIM_COLOR} {...stop} />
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
      <SkyScrim />
      <Row align="flex-end" justify="center" style={styles.result}>
        <CardText size={170} color="onHero">
          {strokes}
        </CardText>
        <View style={styles.toPar}>
          <CardText size={28} color="onAccent">
            {toPar}
          </CardText>
        </View>
      </Row>
      <View style={styles.panel}>
        <Row style={styles.summary}>
          <Column isFlexible>
            <CourseName name={courseName} sizes={[24, 19, 16]} color="onHero" />
            <CardText size={11} font="medium" color="onHeroSecondary">
              {details}
            </CardText>
          </Column>
          <CardText size={17} color="onHero">
            Pipit
          </CardText>
        </Row>
        {highlights.length > 0 && (
          <Row style={styles.highlights}>
            {highlights.map(({ value, label }) => (
              <Row key={label} align="baseline" style={styles.highlight}>
                <CardText size={19} color="accent">
                  {value}
                </CardText>
                <CardText size={10.5} font="medium" color="onHero">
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
