import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/AuthContext.js';
import { useApiQuery } from '../useApiQuery.js';
import { BOOKINGS_URL } from '../../services/bookingSync.js';

const LINK_URL = '/booking-link';
const LINK_QUERY_KEY = [LINK_URL, {}];
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Returns `{ providerName, link, linkAccount, unlinkAccount }`. `providerName` is null without a provider. */
export function usePartnerLink() {
  const { api, queryClient } = useSession();
  const { providerName = null, link = null } = useApiQuery(LINK_URL).data ?? {};

  return {
    providerName,
    link,

    async linkAccount(credentials) {
      queryClient.setQueryData(LINK_QUERY_KEY, await api.put(LINK_URL, credentials));
    },

    async unlinkAccount() {
      await api.delete(LINK_URL);
      queryClient.setQueryData(LINK_QUERY_KEY, { providerName, link: null });
      await queryClient.invalidateQueries({ queryKey: [BOOKINGS_URL] });
    },
  };
}

/** Returns the query that has the server fetch the partner's bookings: on linking, and on focus once stale. */
export function usePartnerRefresh() {
  const { api, queryClient } = useSession();
  const { providerName, link } = usePartnerLink();

  return useQuery({
    queryKey: ['partnerRefresh', link?.linkedAt],
    async queryFn() {
      queryClient.setQueryData(LINK_QUERY_KEY, await api.post(`${LINK_URL}/refresh`));
      await queryClient.invalidateQueries({ queryKey: [BOOKINGS_URL] });
      return null;
    },
    enabled: Boolean(providerName && link && !link.isExpired),
    retry: false,
    staleTime: REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
    meta: { isPersisted: false },
  });
}
