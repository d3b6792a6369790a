import { CLUB_TYPES, clubSchema, MAX_CLUB_COUNT, MAX_CLUB_LABEL_LENGTH } from '@pipit/domain/shots';
import { nanoid } from 'nanoid';
import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import { useSession } from '../../context/AuthContext.js';
import { Button, ChipGroup, Field, FormTextField, Sheet } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { clubPropType } from './propTypes.js';

export const CLUB_TYPE_LABELS = {
  driver: 'Driver',
  wood: 'Wood',
  hybrid: 'Hybrid',
  iron: 'Iron',
  wedge: 'Wedge',
  putter: 'Putter',
};

const TYPE_OPTIONS = CLUB_TYPES.map((type) => ({ value: type, label: CLUB_TYPE_LABELS[type] }));

const ERROR_MESSAGES = {
  CLUB_LABEL_TAKEN: 'A club in your bag already has that name.',
  TOO_MANY_CLUBS: `Pipit keeps up to ${MAX_CLUB_COUNT} clubs. Rename a retired one instead.`,
};

const formSchema = clubSchema.pick({ label: true, type: true });

/** Edits `club`, or adds a new one. */
export function ClubSheet({ club, onClose }) {
  const { clubStore } = useSession().shots;
  const saving = useAction(
    async (changes) => {
      await clubStore.saveClub(club?.id ?? nanoid(), changes);
      onClose();
    },
    { isErrorInline: true },
  );
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { label: club?.label ?? '', type: club?.type ?? 'iron' },
    onSubmit: saving.run,
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const isLabelTaken = saving.error?.code === 'CLUB_LABEL_TAKEN';
  const toggleActive = form.handleSubmit((values) =>
    saving.run({ ...values, active: !club.active }),
  );

  return (
    <Sheet title={club ? 'Edit club' : 'Add a club'} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label="Name"
        hint="Keep it short, like 4i, 7w or 56°."
        errorMessage="Enter a name for the club."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_CLUB_LABEL_LENGTH}
        enterKeyHint="done"
        {...(isLabelTaken && { error: ERROR_MESSAGES.CLUB_LABEL_TAKEN })}
      />
      <Field label="Type">
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      {!isLabelTaken && <ErrorBanner error={saving.error} messages={ERROR_MESSAGES} />}
      <Button label={club ? 'Save' : 'Add club'} onPress={form.submitForm} />
      {club && (
        <Button
          label={club.active ? 'Retire club' : 'Put back in the bag'}
          variant="link"
          onPress={() => toggleActive()}
        />
      )}
    </Sheet>
  );
}

ClubSheet.propTypes = { club: clubPropType, onClose: PropTypes.func.isRequired };
