import { formatToPar } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import { Badge, Figure, ListRow, Row } from '../../design-system/index.js';
import { formatDistantYear } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { DateBlock } from '../common/DateBlock.js';
import { roundPropType } from '../propTypes.js';
import { SyncBadge } from '../sync/SyncBadge.js';

/** A list row for the summary of an ended round. */
export function RoundRow({ summary }) {
  const navigation = useNavigation();
  const isAbandoned = summary.status === 'abandoned';
  const subtitle = joinDetails(
    formatDistantYear(summary.startedAt),
    isAbandoned
      ? `${summary.playedHoleCount} of ${summary.holeCount} holes`
      : `${summary.holeCount} holes`,
    !isAbandoned && summary.putts !== null && formatCount(summary.putts, 'putt'),
  );
  const score = (
    <Row gap="sm">
      <Figure size={28}>{summary.strokes}</Figure>
      <Row justify="flex-end" style={{ minWidth: 38 }}>
        <Badge
          label={formatToPar(summary.toPar)}
          tone={summary.toPar < 0 ? 'success' : 'neutral'}
        />
      </Row>
    </Row>
  );

  return (
    <ListRow
      title={summary.courseName}
      subtitle={subtitle}
      leading={<DateBlock date={summary.startedAt} />}
      trailing={isAbandoned ? <Badge label="Abandoned" /> : score}
      onPress={() => navigation.navigate('RoundSummary', { roundId: summary.id })}
    >
      <Row>
        <SyncBadge groupId={summary.id} isHiddenWhenSynced />
      </Row>
    </ListRow>
  );
}

RoundRow.propTypes = { summary: roundPropType.isRequired };
