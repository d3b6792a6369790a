import PropTypes from 'prop-types';
import { z } from 'zod';
import { useSession } from '../../context/AuthContext.js';
import { Button, Sheet, Text } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useUser } from '../../hooks/useUser.js';
import { formatHandicap, handicapTextSchema } from '../../utils/handicapText.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { HandicapField } from '../common/HandicapField.js';

const formSchema = z.object({ handicap: handicapTextSchema });

/** Edits the handicap in the user's profile. */
export function HandicapSheet({ onClose }) {
  const { profileStore } = useSession();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { handicap: formatHandicap(useUser().handicap) },
    onSubmit: (changes) => profileStore.updateProfile(changes).then(onClose),
  });

  return (
    <Sheet title="Your handicap" onClose={onClose}>
      <Text color="textSecondary">
        Enter the index from your club or association. Pipit doesn&apos;t calculate an official one.
      </Text>
      <HandicapField control={form.control} onSubmitEditing={form.submitForm} />
      <ErrorBanner error={form.submitError} />
      <Button label="Save" onPress={form.submitForm} />
    </Sheet>
  );
}

HandicapSheet.propTypes = { onClose: PropTypes.func.isRequired };
