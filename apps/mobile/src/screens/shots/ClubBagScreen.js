import { useState } from 'react';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { CLUB_TYPE_LABELS, ClubSheet } from '../../components/shots/ClubSheet.js';
import { DistanceFigure } from '../../components/shots/DistanceFigure.js';
import {
  Banner,
  Button,
  Header,
  Icon,
  ListGroup,
  ListRow,
  ListSkeleton,
  Row,
  Screen,
  Section,
  StateView,
  Text,
} from '../../design-system/index.js';
import { useClubs } from '../../hooks/shots/useClubs.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCount, joinDetails } from '../../utils/format.js';

const MAX_CARRIED_CLUB_COUNT = 14;

export function ClubBagScreen() {
  const clubs = useClubs();
  const isOnline = useIsOnline();
  // Null while the sheet is closed, `{ club }` while editing, and `{}` while adding.
  const [sheetProps, setSheetProps] = useState(null);
  const header = <Header title="Club bag" />;

  if (!clubs.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={clubs} errorTitle="Can't load your bag">
          <ListSkeleton rowCount={8} leadingWidth={0} />
        </QueryFallback>
      </Screen>
    );
  }

  const activeClubs = clubs.data.filter((club) => club.active);
  const retiredClubs = clubs.data.filter((club) => !club.active);
  const renderClub = (club) => (
    <ListRow
      key={club.id}
      title={club.label}
      subtitle={joinDetails(
        CLUB_TYPE_LABELS[club.type],
        club.shotCount > 0 && formatCount(club.shotCount, 'shot'),
      )}
      trailing={
        <Row gap="sm">
          {club.averageDistanceM !== null && <DistanceFigure distanceM={club.averageDistanceM} />}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      }
      onPress={() => setSheetProps({ club })}
    />
  );

  return (
    <Screen
      header={header}
      footer={<Button label="Add a club" icon="add" isFlexible onPress={() => setSheetProps({})} />}
      onRefresh={clubs.refetch}
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="Offline. Changes are saved on this phone and sync later."
        />
      )}
      {activeClubs.length > MAX_CARRIED_CLUB_COUNT && (
        <Banner
          tone="warning"
          message={`The Rules of Golf allow ${MAX_CARRIED_CLUB_COUNT} clubs in a round.`}
        />
      )}
      {activeClubs.length > 0 ? (
        <Section title={`${formatCount(activeClubs.length, 'club')} in your bag`}>
          <ListGroup>{activeClubs.map(renderClub)}</ListGroup>
        </Section>
      ) : (
        <StateView
          icon="golf-outline"
          title="Your bag is empty"
          message="Add the clubs you carry."
        />
      )}
      {retiredClubs.length > 0 && (
        <Section title="Retired">
          <ListGroup>{retiredClubs.map(renderClub)}</ListGroup>
          <Text variant="supporting" color="textSecondary">
            A retired club keeps its shots and stays in your stats.
          </Text>
        </Section>
      )}
      {sheetProps && <ClubSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
