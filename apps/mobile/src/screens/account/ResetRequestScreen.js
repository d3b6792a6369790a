import { resetRequestSchema } from '@pipit/domain/accounts';
import { useNavigation, useRoute } from '@react-navigation/native';
import { EmailField } from '../../components/account/AccountFields.js';
import { FormIntro } from '../../components/account/FormIntro.js';
import { SubmitFooter } from '../../components/account/SubmitFooter.js';
import { useAuth } from '../../context/AuthContext.js';
import { Header, Screen } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function ResetRequestScreen() {
  const navigation = useNavigation();
  const { publicApi } = useAuth();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: useRoute().params.email },
    async onSubmit({ email }) {
      await publicApi.post('/auth/password-reset', { email });
      navigation.navigate('ResetCode', { email });
    },
  });

  return (
    <Screen
      header={<Header title="Reset password" />}
      footer={<SubmitFooter form={form} label="Send code" />}
    >
      <FormIntro
        title="Take a mulligan"
        message="Enter your account's email, and we'll send you a code to choose a new password."
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
    </Screen>
  );
}
