import PropTypes from 'prop-types';
import { View } from 'react-native';
import { BRAND_COLORS, Card, Row, StatRow, useTheme } from '../../design-system/index.js';

export function ScoreDistribution({ counts }) {
  const { colors } = useTheme();
  const segments = [
    counts.eagle > 0 && { label: 'Eagles', value: counts.eagle, color: BRAND_COLORS.orange },
    { label: 'Birdies', value: counts.birdie, color: colors.success },
    { label: 'Pars', value: counts.par, color: BRAND_COLORS.feather },
    { label: 'Bogeys', value: counts.bogey, color: BRAND_COLORS.gold },
    { label: 'Doubles+', value: counts.double, color: colors.error },
  ].filter(Boolean);

  return (
    <Card gap="md">
      <Row gap="xs" aria-hidden>
        {segments
          .filter(({ value }) => value > 0)
          .map(({ label, value, color }) => (
            <View
              key={label}
              style={{ flex: value, height: 12, borderRadius: 4, backgroundColor: color }}
            />
          ))}
      </Row>
      <StatRow stats={segments} />
    </Card>
  );
}

ScoreDistribution.propTypes = { counts: PropTypes.objectOf(PropTypes.number).isRequired };
