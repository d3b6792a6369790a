import { EVENT_ID_LENGTH, normalizeEventId, parseJoinLink } from '@pipit/domain/events';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { EventPreview } from '../../components/events/EventPreview.js';
import { useSession } from '../../context/AuthContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import {
  Button,
  Column,
  Field,
  Header,
  ListSkeleton,
  Row,
  Screen,
  StateView,
  TextField,
} from '../../design-system/index.js';
import { useEvent } from '../../hooks/events/useEventQueries.js';
import { useAction } from '../../hooks/useAction.js';

const JOIN_MESSAGES = { MEMBER_REMOVED: 'The organizer removed you from this event.' };

/** Latin letters and digits without word composition, which conflicts with rewriting the text. */
const ID_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

/** Returns the ID in typed or pasted `text`, which may be an invitation or its "Event ID:" line. */
function extractEventId(text) {
  return (parseJoinLink(text) ?? normalizeEventId(text.split(':').at(-1)))
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, EVENT_ID_LENGTH);
}

export function JoinEventScreen() {
  const navigation = useNavigation();
  const { events } = useSession();
  const { clipboard } = usePlatform();
  const [eventId, setEventId] = useState(extractEventId(useRoute().params?.eventId ?? ''));
  const [role, setRole] = useState('player');
  const isComplete = eventId.length === EVENT_ID_LENGTH;
  const query = useEvent(isComplete ? eventId : null);
  const isUnknown = query.error?.code === 'EVENT_NOT_FOUND';
  const event = isUnknown ? undefined : query.data;

  const handleChangeText = (text) => {
    const newEventId = extractEventId(text);
    setEventId(newEventId);
    if (newEventId.length === EVENT_ID_LENGTH) {
      Keyboard.dismiss();
    }
  };
  const pasting = useAction(async () => handleChangeText(await clipboard.readText()));
  const joining = useAction(
    async () => {
      if (!event.role) {
        await events.joinEvent(eventId, role);
      }
      navigation.replace('EventDetail', { eventId });
    },
    { messages: JOIN_MESSAGES },
  );

  const footer = (
    <Button
      label={event?.role ? 'Open event' : 'Join event'}
      isFlexible
      isDisabled={!event?.role && event?.status !== 'open'}
      isLoading={joining.isRunning}
      onPress={joining.run}
    />
  );

  return (
    <Screen header={<Header title="Join an event" />} footer={footer}>
      <Field label="Event ID">
        <Row gap="sm" align="stretch">
          <Column isFlexible>
            <TextField
              label="Event ID"
              isLabelHidden
              icon="key-outline"
              value={eventId}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              autoFocus={!isComplete}
              keyboardType={ID_KEYBOARD_TYPE}
              onChangeText={handleChangeText}
            />
          </Column>
          <Button
            label="Paste"
            icon="clipboard-outline"
            variant="secondary"
            onPress={pasting.run}
          />
        </Row>
      </Field>
      {!isComplete && (
        <StateView
          icon="key-outline"
          title="Got an invitation?"
          message="Enter the 8-character ID from the organizer to play or to watch."
        />
      )}
      {isUnknown && (
        <StateView
          icon="search"
          title="Event not found"
          message="Check the ID with the organizer. It never has a zero, a one, or the letters O, I and L."
        />
      )}
      {!event && !isUnknown && <ErrorBanner error={query.error} onRetry={() => query.refetch()} />}
      {!event && isComplete && !query.error && <ListSkeleton rowCount={1} />}
      {event && <EventPreview event={event} selectedRole={role} onSelectRole={setRole} />}
    </Screen>
  );
}
