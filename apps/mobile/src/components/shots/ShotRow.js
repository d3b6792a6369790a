import PropTypes from 'prop-types';
import { useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import {
  Badge,
  Button,
  ChoiceList,
  Column,
  Field,
  ListRow,
  Row,
  Sheet,
  SPACING,
} from '../../design-system/index.js';
import { useClubsById } from '../../hooks/shots/useClubs.js';
import { useAction } from '../../hooks/useAction.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useUser } from '../../hooks/useUser.js';
import { formatDay, formatTime } from '../../utils/dates.js';
import { formatDistance, joinDetails } from '../../utils/format.js';
import { ElevationChange } from '../holeMap/ElevationChange.js';
import { ClubPicker } from './ClubPicker.js';
import { DistanceFigure } from './DistanceFigure.js';

/** A list row for a shot. Pressing it offers to change the club or delete the shot. */
export function ShotRow({ shot, isDateShown = false }) {
  const { shotStore } = useSession().shots;
  const { units } = useUser();
  const club = useClubsById()[shot.clubId];
  const isUnsynced = useOutbox(({ entries }) => entries.some(({ itemId }) => itemId === shot.id));
  // 'club', 'deletion' or null. Both steps use one sheet: iOS cannot present one while another closes.
  const [sheetStep, setSheetStep] = useState(null);
  const closeSheet = () => setSheetStep(null);
  const distanceText = formatDistance(shot.distanceM, units);

  const retagging = useAction((clubId) => {
    closeSheet();
    return shotStore.retagShot(shot.id, clubId);
  });
  const deletion = useAction(() => {
    closeSheet();
    return shotStore.deleteShot(shot);
  });

  const clubStep = (
    <>
      <Field label="Club" hint="Only shots with a club count toward your club distances.">
        <ClubPicker clubId={shot.clubId} onChange={retagging.run} />
      </Field>
      <Button
        label="Delete shot"
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => setSheetStep('deletion')}
      />
    </>
  );
  const deletionStep = (
    <ChoiceList
      message={`Your ${distanceText} shot will be gone for good, and won't count toward your club distances.`}
      choices={[
        { label: 'Delete shot', value: true, variant: 'danger' },
        { label: 'Cancel', value: false },
      ]}
      onChoose={(isConfirmed) => (isConfirmed ? deletion.run() : closeSheet())}
    />
  );

  return (
    <>
      <ListRow
        title={club?.label ?? 'No club'}
        subtitle={joinDetails(isDateShown && formatDay(shot.createdAt), formatTime(shot.createdAt))}
        trailing={
          <Column align="flex-end">
            <DistanceFigure distanceM={shot.distanceM} />
            {shot.elevDiffM !== null && (
              <ElevationChange elevDiffM={shot.elevDiffM} units={units} color="textSecondary" />
            )}
          </Column>
        }
        onPress={() => setSheetStep('club')}
      >
        {isUnsynced && (
          <Row style={{ marginTop: SPACING.xs }}>
            <Badge icon="phone-portrait-outline" label="Saved on this phone" />
          </Row>
        )}
      </ListRow>
      {sheetStep && (
        <Sheet
          title={sheetStep === 'club' ? `${distanceText} shot` : 'Delete this shot?'}
          onClose={closeSheet}
        >
          {sheetStep === 'club' ? clubStep : deletionStep}
        </Sheet>
      )}
    </>
  );
}

ShotRow.propTypes = {
  shot: PropTypes.shape({
    id: PropTypes.string,
    clubId: PropTypes.string,
    distanceM: PropTypes.number,
    elevDiffM: PropTypes.number,
    createdAt: PropTypes.string,
  }).isRequired,
  isDateShown: PropTypes.bool,
};
