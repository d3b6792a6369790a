import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  registrationSchema,
} from '@pipit/domain/accounts';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { useAuth } from '../../context/AuthContext.js';
import { Button, FormTextField, Header, Screen } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function RegistrationScreen() {
  const { signIn } = useAuth();
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (registration) => signIn('/auth/register', registration),
  });

  return (
    <Screen
      header={<Header title="Create account" />}
      footer={
        <Button
          label="Create account"
          isFlexible
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Shown on leaderboards and in event chat."
        errorMessage="Enter your name."
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        errorMessage="Enter a valid email address."
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        errorMessage={`Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.submitError} />
    </Screen>
  );
}
