import { splitIntoNines } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { roundPropType } from '../../components/propTypes.js';
import { RoundLoader } from '../../components/rounds/RoundLoader.js';
import { HoleBanner } from '../../components/scorecard/HoleBanner.js';
import { NineGrid } from '../../components/scorecard/NineGrid.js';
import { PlayerScoreRows } from '../../components/scorecard/PlayerScoreRows.js';
import { ScorecardActions } from '../../components/scorecard/ScorecardActions.js';
import { ScoreKeypad } from '../../components/scorecard/ScoreKeypad.js';
import { SyncBadge } from '../../components/sync/SyncBadge.js';
import { SyncNotices } from '../../components/sync/SyncNotices.js';
import {
  Card,
  Column,
  Header,
  ListGroup,
  ListRow,
  Screen,
  SPACING,
} from '../../design-system/index.js';
import { useCurrentHole, usePlayers } from '../../hooks/rounds/useRound.js';
import { useRoundFinish } from '../../hooks/rounds/useRoundFinish.js';
import { useScoreEntry } from '../../hooks/rounds/useScoreEntry.js';
import { FORMAT_FIELDS } from '../../utils/scoreText.js';

const TITLE = 'Scorecard';

function Scorecard({ round }) {
  const navigation = useNavigation();
  const players = usePlayers(round);
  const currentHole = useCurrentHole(round);
  const { selectedPlayer, selectPlayer, selectHole, saveChanges, error } = useScoreEntry(
    round,
    players,
    currentHole,
  );
  const finish = useRoundFinish(round.id);
  const { hole, holeIndex, nextHole } = currentHole;
  const [{ card: userCard }] = players;
  const isComplete = userCard.totals.playedHoleCount === round.holeCount;
  const isGroup = players.length > 1;

  const grid = (
    <Card isPadded={false}>
      <NineGrid
        holes={splitIntoNines(selectedPlayer.card.holes)[Math.floor(holeIndex / 9)]}
        extraFields={FORMAT_FIELDS[round.scoringFormat]}
        currentHoleNumber={hole.number}
        onSelectHole={selectHole}
      />
    </Card>
  );
  const footer = (
    <Column gap="sm" isFlexible>
      <ErrorBanner error={error} />
      <ScorecardActions round={round} isComplete={isComplete} onFinish={finish.run} />
    </Column>
  );

  return (
    <Screen
      header={<Header title={TITLE} hasWideAction action={<SyncBadge groupId={round.id} />} />}
      footer={footer}
      contentKey={hole.number}
      contentStyle={{ gap: SPACING.md }}
    >
      <SyncNotices />
      <HoleBanner round={round} card={userCard} hole={userCard.holes[holeIndex]} />
      {isGroup ? (
        <PlayerScoreRows
          players={players}
          selectedPlayer={selectedPlayer}
          holeIndex={holeIndex}
          scoringFormat={round.scoringFormat}
          onSelect={selectPlayer}
        />
      ) : (
        grid
      )}
      <ScoreKeypad
        round={round}
        player={selectedPlayer}
        hole={selectedPlayer.card.holes[holeIndex]}
        onChange={saveChanges}
      />
      {isGroup && grid}
      {round.status === 'active' && (
        <ListGroup>
          {round.eventId && (
            <ListRow
              icon="trophy-outline"
              title="Leaderboard"
              onPress={() => navigation.navigate('EventDetail', { eventId: round.eventId })}
            />
          )}
          <ListRow
            icon="locate-outline"
            title="Measure a shot"
            onPress={() => navigation.navigate('ShotMeasure', { roundId: round.id })}
          />
          {nextHole && !isComplete && (
            <ListRow icon="flag-outline" title="End round early" onPress={finish.run} />
          )}
        </ListGroup>
      )}
    </Screen>
  );
}

Scorecard.propTypes = { round: roundPropType.isRequired };

export function ScorecardScreen() {
  return <RoundLoader title={TITLE}>{(round) => <Scorecard round={round} />}</RoundLoader>;
}
