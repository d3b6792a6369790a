import { countCharacters } from '@pipit/domain/common';
import { MAX_MESSAGE_LENGTH } from '@pipit/domain/events';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useSession } from '../../context/AuthContext.js';
import {
  Banner,
  Button,
  Column,
  createStyleHook,
  Row,
  SPACING,
  Text,
  TOUCH_SIZE,
  TYPOGRAPHY,
  useTheme,
} from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useStoredValue } from '../../hooks/useStoredValue.js';
import { eventPropType } from '../events/propTypes.js';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 50;

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: colors.inputBorder,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth,
  },
  emptyInput: { height: TOUCH_SIZE + 2 * borderWidth, overflow: 'hidden' },
}));

/** The message field of an event's chat. Its draft survives leaving the screen. */
export function MessageComposer({ event }) {
  const { chat } = useSession().events;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [storedDraft, storeDraft] = useStoredValue(`chatDraft:${event.id}`, '');
  const [text, setText] = useState(storedDraft);
  const length = countCharacters(text.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  const handleChangeText = (newText) => {
    setText(newText);
    storeDraft(newText);
  };
  const sending = useAction(async () => {
    await chat.sendMessage(event, text);
    handleChangeText('');
  });

  if (event.status === 'closed') {
    return (
      <Column isFlexible>
        <Banner
          icon="lock-closed-outline"
          message="This event is closed, so the chat is read-only."
        />
      </Column>
    );
  }

  return (
    <Column gap="xs" isFlexible>
      {length >= COUNTER_MIN_LENGTH && (
        <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'} aria-live="polite">
          {`${length} of ${MAX_MESSAGE_LENGTH} characters`}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          aria-label="Message"
          value={text}
          placeholder="Message everyone"
          placeholderTextColor={colors.textSecondary}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.15}
          multiline
          style={[styles.input, text === '' && styles.emptyInput]}
          onChangeText={handleChangeText}
        />
        <Button
          label="Send"
          icon="arrow-up"
          isCompact
          isIconOnly
          isDisabled={length === 0 || isTooLong}
          onPress={sending.run}
        />
      </Row>
    </Column>
  );
}

MessageComposer.propTypes = { event: eventPropType.isRequired };
