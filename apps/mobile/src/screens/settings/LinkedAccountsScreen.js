import { socialProviderSchema } from '@pipit/domain/accounts';
import { PartnerSection } from '../../components/bookings/PartnerSection.js';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { IdentityRow } from '../../components/settings/IdentityRow.js';
import {
  Header,
  Icon,
  ListGroup,
  ListRow,
  ListSkeleton,
  Screen,
  Section,
  Text,
} from '../../design-system/index.js';
import { useSocialProviders } from '../../hooks/account/useSocialProviders.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useUser } from '../../hooks/useUser.js';

export function LinkedAccountsScreen() {
  const { email, hasPassword } = useUser();
  const availableProviders = useSocialProviders();
  const query = useApiQuery('/me/identities');
  const identities = query.data?.items ?? [];
  const canUnlink = hasPassword || identities.length > 1;

  const renderProvider = (provider) => {
    const identity = identities.find((candidate) => candidate.provider === provider);
    return (
      (identity || availableProviders.includes(provider)) && (
        <IdentityRow
          key={provider}
          provider={provider}
          identity={identity}
          canUnlink={canUnlink}
          onChange={query.refetch}
        />
      )
    );
  };

  return (
    <Screen header={<Header title="Linked accounts" />} onRefresh={query.refetch}>
      <StaleDataBanner query={query} subject="your accounts" />
      <Section title="Ways to sign in">
        {query.data && (
          <ListGroup>
            {hasPassword && (
              <ListRow
                title="Email and password"
                subtitle={email}
                leading={<Icon name="mail" size={24} />}
                trailing={<Icon name="checkmark-circle" color="success" />}
              />
            )}
            {socialProviderSchema.options.map(renderProvider)}
          </ListGroup>
        )}
        {query.data && !canUnlink && (
          <Text variant="supporting" color="textSecondary">
            Your only way to sign in can&apos;t be unlinked.
          </Text>
        )}
        {!query.data &&
          (query.error ? (
            <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
          ) : (
            <ListSkeleton />
          ))}
      </Section>
      <PartnerSection />
    </Screen>
  );
}
