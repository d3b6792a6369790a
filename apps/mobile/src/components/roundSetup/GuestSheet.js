import { guestSchema, MAX_GUEST_NAME_LENGTH } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { z } from 'zod';
import { Button, ChipGroup, Field, FormTextField, Sheet } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { joinDetails } from '../../utils/format.js';
import { formatHandicap, handicapTextSchema } from '../../utils/handicapText.js';
import { HandicapField } from '../common/HandicapField.js';
import { guestPropType } from '../propTypes.js';

const formSchema = z.object({
  displayName: guestSchema.shape.displayName,
  handicap: handicapTextSchema,
});

/** Edits `guest`, or adds a new one. A recent guest is added with one tap. */
export function GuestSheet({ guest, recentGuests, onSave, onRemove, onClose }) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      displayName: guest?.displayName ?? '',
      handicap: formatHandicap(guest?.handicap ?? null),
    },
    onSubmit: onSave,
  });
  const recentOptions = recentGuests.map(({ displayName, handicap }, index) => ({
    value: index,
    label: joinDetails(displayName, formatHandicap(handicap)),
  }));

  return (
    <Sheet title={guest ? 'Edit guest' : 'Add a guest'} onClose={onClose}>
      {!guest && recentGuests.length > 0 && (
        <Field label="Recent guests">
          <ChipGroup
            label="Recent guests"
            options={recentOptions}
            onChange={(index) => onSave(recentGuests[index])}
          />
        </Field>
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        errorMessage="Enter your guest's name."
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_GUEST_NAME_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handicap')}
      />
      <HandicapField control={form.control} onSubmitEditing={form.submitForm} />
      <Button label={guest ? 'Save' : 'Add guest'} onPress={form.submitForm} />
      {guest && <Button label="Remove guest" variant="dangerLink" onPress={onRemove} />}
    </Sheet>
  );
}

GuestSheet.propTypes = {
  guest: guestPropType,
  recentGuests: PropTypes.arrayOf(guestPropType).isRequired,
  onSave: PropTypes.func.isRequired,
  onRemove: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
