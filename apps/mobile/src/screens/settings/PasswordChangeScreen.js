import { passwordChangeSchema } from '@pipit/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { NewPasswordField, PasswordField } from '../../components/account/AccountFields.js';
import { SubmitFooter } from '../../components/account/SubmitFooter.js';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Header, Screen, Text } from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useServerConfig } from '../../hooks/useServerConfig.js';

export function PasswordChangeScreen() {
  const navigation = useNavigation();
  const { api } = useSession();
  const { showToast } = useFeedback();
  const { hasPasswordReset } = useServerConfig();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await api.put('/me/password', passwords);
      showToast('Password changed');
      navigation.popTo('Settings');
    },
  });

  return (
    <Screen
      header={<Header title="Change password" />}
      footer={<SubmitFooter form={form} label="Save password" />}
    >
      <Text color="textSecondary">
        You&apos;ll stay signed in on this phone, and be signed out everywhere else.
      </Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint={hasPasswordReset ? 'Forgot it? Sign out, then tap Forgot password.' : undefined}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} onSubmitEditing={form.submitForm} />
    </Screen>
  );
}
