import { hasStrokeIndexes } from '@pipit/domain/courses';
import { usesHandicap } from '@pipit/domain/rounds';
import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { CourseRow } from '../../components/courses/CourseRow.js';
import { coursePropType } from '../../components/propTypes.js';
import { PlayerPicker } from '../../components/roundSetup/PlayerPicker.js';
import { RoundRules } from '../../components/roundSetup/RoundRules.js';
import { TeeSetPicker } from '../../components/roundSetup/TeeSetPicker.js';
import {
  Banner,
  Button,
  ChipGroup,
  Field,
  Header,
  ListGroup,
  ListRow,
  ListSkeleton,
  RADII,
  Screen,
  Skeleton,
  StateView,
  SwitchRow,
} from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useRoundSetup } from '../../hooks/rounds/useRoundSetup.js';
import { useRoundStart } from '../../hooks/rounds/useRoundStart.js';
import { formatTime } from '../../utils/dates.js';
import { formatCount } from '../../utils/format.js';

const TITLE = 'Round setup';

function RoundSetupForm({ course, eventId, onEditScorecard }) {
  const navigation = useNavigation();
  const { setup, event, events, booking, pastGuests, changeSetup } = useRoundSetup(course, eventId);
  const start = useRoundStart();
  const needsStrokeIndexes =
    usesHandicap(setup.scoringFormat) && !hasStrokeIndexes(setup.holes ?? course.holes);
  const hasSuppliedStrokeIndexes =
    course.hasImportedPars && !course.hasImportedStrokeIndexes && hasStrokeIndexes(course.holes);
  const eventOptions = [
    ...events.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No event' },
  ];

  const footer = needsStrokeIndexes ? (
    <Button label="Add stroke indexes" isFlexible onPress={onEditScorecard} />
  ) : (
    <Button label="Start round" isFlexible onPress={() => start.run(course, setup)} />
  );

  return (
    <Screen header={<Header title={TITLE} />} footer={footer}>
      <ListGroup>
        <CourseRow course={course} />
        {!course.hasImportedPars && !event && (
          <ListRow
            icon="create-outline"
            title="Edit the pars"
            value={`Par ${course.par}`}
            onPress={onEditScorecard}
          />
        )}
        {hasSuppliedStrokeIndexes && !event && (
          <ListRow
            icon="create-outline"
            title="Edit the stroke indexes"
            onPress={onEditScorecard}
          />
        )}
      </ListGroup>
      {booking && (
        <Banner
          tone="success"
          icon="calendar-outline"
          message={`Tee time ${formatTime(booking.teeTime, booking.timeZone)} · ${formatCount(booking.players, 'player')}`}
          actionLabel="Change course"
          onAction={() => navigation.popTo('CourseSearch')}
        />
      )}
      {events.length > 0 && (
        <Field label="Event">
          <ChipGroup
            label="Event"
            options={eventOptions}
            value={setup.eventId}
            onChange={(value) => changeSetup({ eventId: value })}
          />
        </Field>
      )}
      {course.teeSets.length > 1 && (
        <TeeSetPicker
          course={course}
          setup={setup}
          onChange={(teeSet) => changeSetup({ teeSet })}
        />
      )}
      <RoundRules course={course} setup={setup} onChange={changeSetup} />
      {needsStrokeIndexes && (
        <Banner
          tone="warning"
          message="This format needs the stroke index of each hole, and this course has none yet."
        />
      )}
      <PlayerPicker
        course={course}
        setup={setup}
        pastGuests={pastGuests}
        onChangeGuests={(guests) => changeSetup({ guests })}
      />
      {course.hasMap && (
        <ListGroup>
          <SwitchRow
            title="Competition mode"
            subtitle={
              event?.requiresCompetitionMode
                ? 'Required by this event'
                : "Hides elevation and club advice, which the Rules of Golf don't allow"
            }
            isOn={setup.isCompetitionMode}
            isDisabled={event?.requiresCompetitionMode}
            onChange={(isCompetitionMode) => changeSetup({ isCompetitionMode })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

RoundSetupForm.propTypes = {
  course: coursePropType.isRequired,
  eventId: PropTypes.string,
  onEditScorecard: PropTypes.func.isRequired,
};

export function RoundSetupScreen() {
  const navigation = useNavigation();
  const { courseId, eventId } = useRoute().params;
  const query = useCourse(courseId);
  const course = query.data;
  const openScorecardEditor = () =>
    navigation.navigate('CourseScorecard', { courseId, returnTo: 'RoundSetup' });

  if (course?.holes.length > 0) {
    return (
      <RoundSetupForm
        key={courseId}
        course={course}
        eventId={eventId}
        onEditScorecard={openScorecardEditor}
      />
    );
  }

  return (
    <Screen header={<Header title={TITLE} />}>
      {course ? (
        <StateView
          icon="create-outline"
          title="We need the pars first"
          message={`Pipit doesn't have a scorecard for ${course.name} yet. It takes a minute to add.`}
          actionLabel="Add the pars"
          onAction={openScorecardEditor}
        />
      ) : (
        <QueryFallback query={query} errorTitle="Can't load this course">
          <ListSkeleton rowCount={1} leadingWidth={56} leadingHeight={72} />
          <Skeleton height={48} radius={RADII.field} />
          <Skeleton height={48} radius={RADII.field} />
          <ListSkeleton rowCount={2} />
        </QueryFallback>
      )}
      <Button
        label="Choose another course"
        variant="link"
        onPress={() => navigation.popTo('CourseSearch')}
      />
    </Screen>
  );
}
