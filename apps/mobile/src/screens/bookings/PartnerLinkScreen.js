import { partnerLoginSchema } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { PARTNER_ERROR_MESSAGES } from '../../components/bookings/bookingText.js';
import {
  Banner,
  Button,
  Column,
  FormTextField,
  Header,
  Screen,
  Text,
} from '../../design-system/index.js';
import { usePartnerLink } from '../../hooks/bookings/usePartnerLink.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

export function PartnerLinkScreen() {
  const navigation = useNavigation();
  const { providerName, linkAccount } = usePartnerLink();
  const form = useSchemaForm({
    schema: partnerLoginSchema,
    defaultValues: { login: '', password: '' },
    async onSubmit(credentials) {
      await linkAccount(credentials);
      // The player may have left while a slow provider was answering.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const isLoginRefused = form.submitError?.code === 'PARTNER_LOGIN_REFUSED';

  const footer = (
    <Column gap="sm" isFlexible>
      {form.submitError && (
        <Banner
          tone="error"
          message={getErrorMessage(form.submitError, PARTNER_ERROR_MESSAGES)}
          actionLabel="Add tee time"
          onAction={isLoginRefused ? undefined : () => navigation.replace('BookingForm')}
        />
      )}
      <Button label="Link account" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );

  return (
    <Screen header={<Header title={`Link ${providerName}`} />} footer={footer}>
      <Text color="textSecondary">
        {`Sign in with your ${providerName} account to bring in your tee times and keep them up to date. Pipit doesn't store this password.`}
      </Text>
      <FormTextField
        control={form.control}
        name="login"
        label="Email or username"
        errorMessage={`Enter your ${providerName} email or username.`}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        keyboardType="email-address"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        errorMessage={`Enter your ${providerName} password.`}
        autoComplete="current-password"
        isPassword
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
