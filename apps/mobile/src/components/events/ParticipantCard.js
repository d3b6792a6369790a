import { splitIntoNines, usesHandicap } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SPACING, Text } from '../../design-system/index.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { joinDetails } from '../../utils/format.js';
import {
  describeFormatResult,
  describeStrokesReceived,
  FORMAT_FIELDS,
} from '../../utils/scoreText.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { NineGrid } from '../scorecard/NineGrid.js';
import { eventPropType } from './propTypes.js';

const styles = StyleSheet.create({ inset: { padding: SPACING.sm } });

/** The hole-by-hole card below an expanded leaderboard row. */
export function ParticipantCard({ event, participantId }) {
  const { data: card, error, refetch } = useApiQuery(`/events/${event.id}/cards/${participantId}`);
  if (!card) {
    return (
      <View style={styles.inset}>
        {error ? <ErrorBanner error={error} onRetry={() => refetch()} /> : <Skeleton height={76} />}
      </View>
    );
  }

  const hasHandicap = usesHandicap(event.scoringFormat);
  const holes = hasHandicap
    ? card.holes
    : card.holes.map((hole) => ({ ...hole, strokesReceived: 0 }));
  const summary = joinDetails(
    hasHandicap && (describeStrokesReceived(card.playingHandicap ?? 0) ?? 'Gets no strokes'),
    card.totals.strokes === null ? 'No scores yet' : `Gross ${card.totals.strokes}`,
    describeFormatResult(card.totals, event.scoringFormat),
  );

  return (
    <>
      {splitIntoNines(holes).map((nine) => (
        <NineGrid
          key={nine[0].number}
          holes={nine}
          extraFields={FORMAT_FIELDS[event.scoringFormat]}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="right" style={styles.inset}>
        {summary}
      </Text>
    </>
  );
}

ParticipantCard.propTypes = {
  event: eventPropType.isRequired,
  participantId: PropTypes.string.isRequired,
};
