import { sumBy } from '@pipit/domain/common';
import { calculatePercent } from '@pipit/domain/rounds';
import { findMostCommonMiss } from '@pipit/domain/stats';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { BRAND_COLORS, Column, Figure, Row, Text, useTheme } from '../../design-system/index.js';
import { formatPercent, TEE_RESULT_LABELS } from '../../utils/format.js';
import { StatsCard } from './StatsCard.js';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;

const MISS_NOTES = {
  left: 'Most misses go left',
  right: 'Most misses go right',
  short: 'Most misses are short',
  ob: 'Most misses go out of bounds',
};

/** The share of each tee result in `counts`. */
export function TeeShotCard({ counts }) {
  const { colors } = useTheme();
  const barColors = { fairway: BRAND_COLORS.grass, ob: colors.error };
  const totalCount = sumBy(Object.values(counts), (count) => count);
  const maxCount = Math.max(...Object.values(counts));

  const renderBar = ([teeResult, label]) => {
    const percentText = formatPercent(calculatePercent(counts[teeResult], totalCount));
    const barStyle = {
      width: '84%',
      height: Math.max((MAX_BAR_HEIGHT * counts[teeResult]) / maxCount, MIN_BAR_HEIGHT),
      borderRadius: 6,
      backgroundColor: barColors[teeResult] ?? BRAND_COLORS.feather,
    };
    return (
      <Column
        key={teeResult}
        gap="xs"
        align="center"
        isFlexible
        accessible
        aria-label={`${label} ${percentText}`}
      >
        <Figure size={22}>{percentText}</Figure>
        <View style={barStyle} />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Column>
    );
  };

  return (
    <StatsCard title="Tee shots" note={MISS_NOTES[findMostCommonMiss(counts)]}>
      {totalCount > 0 ? (
        <Row align="flex-end">{Object.entries(TEE_RESULT_LABELS).map(renderBar)}</Row>
      ) : (
        <Text variant="supporting" color="textSecondary">
          Note your tee shots on the scorecard to see where they tend to go.
        </Text>
      )}
    </StatsCard>
  );
}

TeeShotCard.propTypes = { counts: PropTypes.objectOf(PropTypes.number).isRequired };
