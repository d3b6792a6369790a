import { registrationSchema } from '@pipit/domain/accounts';
import { EmailField, NameField, NewPasswordField } from '../../components/account/AccountFields.js';
import { FormIntro } from '../../components/account/FormIntro.js';
import { LegalLinks } from '../../components/account/LegalLinks.js';
import { SubmitFooter } from '../../components/account/SubmitFooter.js';
import { useAuth } from '../../context/AuthContext.js';
import { Header, Screen } from '../../design-system/index.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function RegistrationScreen() {
  const { signIn } = useAuth();
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (registration) => signIn('/auth/register', registration),
  });
  useDiscardConfirmation(form.formState.isDirty);

  return (
    <Screen
      header={<Header title="Create account" />}
      footer={<SubmitFooter form={form} label="Create account" />}
    >
      <FormIntro title="See you on the first tee" message="Every feature is free, with no ads." />
      <NameField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      <LegalLinks />
    </Screen>
  );
}
