import { ListGroup, ListRow } from '../../design-system/index.js';
import { formatDay } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';
import { describeFormat, describeHoles } from './eventText.js';
import { eventPropType } from './propTypes.js';

export function EventFacts({ event }) {
  return (
    <ListGroup>
      <ListRow
        icon="golf-outline"
        title={event.courseName}
        subtitle={joinDetails(formatDay(event.date), describeHoles(event))}
      />
      <ListRow
        icon="trophy-outline"
        title={describeFormat(event)}
        subtitle={
          event.usesCountback ? 'Countback settles final ties' : 'Equal scores share a place'
        }
      />
      {event.requiresCompetitionMode && (
        <ListRow
          icon="shield-checkmark-outline"
          title="Competition mode"
          subtitle="Elevation and club advice are off for every player"
        />
      )}
    </ListGroup>
  );
}

EventFacts.propTypes = { event: eventPropType.isRequired };
