import { FlatList, StyleSheet } from 'react-native';
import { Card, Section, SPACING, useRefreshControl } from '../../design-system/index.js';
import { formatIsoDate } from '../../utils/dates.js';
import { StaleDataBanner } from '../common/StaleDataBanner.js';
import { queryPropType } from '../propTypes.js';
import { EventRow } from './EventRow.js';

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionEnd: { marginBottom: SPACING.sm },
});

/** Returns `{ event, sectionTitle, isSectionEnd }` for today's, then upcoming, then past events. */
function listItems(events) {
  const today = formatIsoDate(Date.now());
  const sortedEvents = [...events].sort(
    (a, b) => a.date.localeCompare(b.date) || a.name.localeCompare(b.name),
  );
  const sections = {
    Today: sortedEvents.filter(({ date }) => date === today),
    Upcoming: sortedEvents.filter(({ date, status }) => date > today && status === 'open'),
    Past: sortedEvents
      .filter(({ date, status }) => date < today || (date > today && status === 'closed'))
      .reverse(),
  };

  return Object.entries(sections).flatMap(([title, sectionEvents]) =>
    sectionEvents.map((event, index) => ({
      event,
      sectionTitle: index === 0 ? title : null,
      isSectionEnd: index === sectionEvents.length - 1,
    })),
  );
}

function renderItem({ item: { event, sectionTitle, isSectionEnd } }) {
  const card = (
    <Card isPadded={false} style={isSectionEnd && styles.sectionEnd}>
      <EventRow event={event} />
    </Card>
  );
  return sectionTitle ? <Section title={sectionTitle}>{card}</Section> : card;
}

export function EventList({ query }) {
  return (
    <FlatList
      data={listItems(query.data)}
      keyExtractor={({ event }) => event.id}
      renderItem={renderItem}
      ListHeaderComponent={<StaleDataBanner query={query} subject="your events" />}
      contentContainerStyle={styles.content}
      refreshControl={useRefreshControl(query.refetch)}
    />
  );
}

EventList.propTypes = { query: queryPropType.isRequired };
