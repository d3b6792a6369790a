import { calculateFairwayPercent, calculateGreenPercent } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import { RoundPhotoCards } from '../../components/photoCards/RoundPhotoCards.js';
import { roundPropType } from '../../components/propTypes.js';
import { PlayerCard } from '../../components/rounds/PlayerCard.js';
import { RoundLoader } from '../../components/rounds/RoundLoader.js';
import { ScoreDistribution } from '../../components/rounds/ScoreDistribution.js';
import { SummaryHero } from '../../components/rounds/SummaryHero.js';
import { RoundShots } from '../../components/shots/RoundShots.js';
import { SyncNotices } from '../../components/sync/SyncNotices.js';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, Card, Header, Screen, SPACING, StatRow } from '../../design-system/index.js';
import { usePlayers } from '../../hooks/rounds/useRound.js';
import { useAction } from '../../hooks/useAction.js';
import { formatPercent } from '../../utils/format.js';

const TITLE = 'Round summary';

function RoundSummary({ round }) {
  const navigation = useNavigation();
  const { roundStore } = useSession();
  const { askConfirmation } = useFeedback();
  const players = usePlayers(round);
  const [{ card }] = players;
  const { totals } = card;

  const editHole = (holeNumber, guestId = null) => {
    roundStore.setCurrentHole(round.id, holeNumber);
    navigation.navigate('Scorecard', { roundId: round.id, guestId });
  };
  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this round?',
      message: `The scores, measured shots and photo scorecards of your round at ${round.courseName} will be gone for good.${round.eventId ? " If its event is still open, you'll show as withdrawn." : ''}`,
      confirmLabel: 'Delete round',
      isDestructive: true,
    });
    if (isConfirmed) {
      await roundStore.deleteRound(round.id);
      navigation.goBack();
    }
  });

  const stats = [
    { label: 'Fairways', value: formatPercent(calculateFairwayPercent(totals)) },
    { label: 'Greens', value: formatPercent(calculateGreenPercent(totals)) },
    { label: 'Putts', value: totals.putts ?? '–' },
    { label: 'OB', value: totals.obCount },
  ];
  const [userCard, ...guestCards] = players.map((player) => (
    <PlayerCard
      key={player.guestId}
      round={round}
      player={player}
      onSelectHole={(holeNumber) => editHole(holeNumber, player.guestId)}
    />
  ));
  const header = (
    <Header
      title={TITLE}
      isHero
      action={<Button label="Edit" variant="heroPlain" onPress={() => editHole(round.startHole)} />}
    />
  );
  const footer = (round.eventId || round.status === 'finished') && (
    <>
      {round.eventId && (
        <Button
          label="Leaderboard"
          variant="secondary"
          isFlexible={round.status !== 'finished'}
          onPress={() => navigation.navigate('EventDetail', { eventId: round.eventId })}
        />
      )}
      {round.status === 'finished' && (
        <Button
          label="Photo scorecard"
          icon="image-outline"
          isFlexible
          onPress={() => navigation.navigate('PhotoCard', { roundId: round.id })}
        />
      )}
    </>
  );

  return (
    <Screen header={header} hasHeroHeader footer={footer} contentStyle={{ gap: SPACING.md }}>
      <SummaryHero round={round} card={card} />
      <SyncNotices />
      <Card>
        <StatRow stats={stats} />
      </Card>
      {userCard}
      {totals.playedHoleCount > 0 && <ScoreDistribution counts={totals.scoreClassCounts} />}
      {guestCards}
      <RoundPhotoCards round={round} />
      <RoundShots round={round} />

      <Button
        label="Delete round"
        icon="trash-outline"
        variant="dangerLink"
        onPress={deletion.run}
      />
    </Screen>
  );
}

RoundSummary.propTypes = { round: roundPropType.isRequired };

export function RoundSummaryScreen() {
  return <RoundLoader title={TITLE}>{(round) => <RoundSummary round={round} />}</RoundLoader>;
}
