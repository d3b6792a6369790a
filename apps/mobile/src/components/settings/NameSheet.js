import { displayNameSchema } from '@pipit/domain/accounts';
import PropTypes from 'prop-types';
import { z } from 'zod';
import { useSession } from '../../context/AuthContext.js';
import { Button, Sheet } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useUser } from '../../hooks/useUser.js';
import { NameField } from '../account/AccountFields.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

const formSchema = z.object({ displayName: displayNameSchema });

export function NameSheet({ onClose }) {
  const { profileStore } = useSession();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { displayName: useUser().displayName },
    onSubmit: (changes) => profileStore.updateProfile(changes).then(onClose),
  });

  return (
    <Sheet title="Your name" onClose={onClose}>
      <NameField
        control={form.control}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.submitError} />
      <Button label="Save" onPress={form.submitForm} />
    </Sheet>
  );
}

NameSheet.propTypes = { onClose: PropTypes.func.isRequired };
