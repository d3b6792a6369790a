import {
  passwordResetSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@pipit/domain/accounts';
import { useRoute } from '@react-navigation/native';
import { NewPasswordField } from '../../components/account/AccountFields.js';
import { FormIntro } from '../../components/account/FormIntro.js';
import { SubmitFooter } from '../../components/account/SubmitFooter.js';
import { useAuth } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, FormTextField, Header, Screen } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const ERROR_MESSAGES = { RATE_LIMITED: 'Too many tries with that code. Send a new one.' };

export function ResetCodeScreen() {
  const { email } = useRoute().params;
  const { publicApi, signIn } = useAuth();
  const { showToast } = useFeedback();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: (reset) => signIn('/auth/password-reset/confirm', reset),
  });
  const resend = useAction(async () => {
    await publicApi.post('/auth/password-reset', { email });
    form.resetField('code');
    showToast('Check your email for the new code');
  });

  return (
    <Screen
      header={<Header title="Reset password" />}
      footer={<SubmitFooter form={form} label="Save and sign in" messages={ERROR_MESSAGES} />}
    >
      <FormIntro
        title="Check your email"
        message={`If ${email} has a Pipit password, a code is on its way.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} digits. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
        errorMessage={`Enter the ${RESET_CODE_LENGTH} digits from the email.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} onSubmitEditing={form.submitForm} />
      <Button
        label="Send a new code"
        variant="link"
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </Screen>
  );
}
