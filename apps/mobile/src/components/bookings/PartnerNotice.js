import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Banner, SPACING } from '../../design-system/index.js';
import { usePartnerLink } from '../../hooks/bookings/usePartnerLink.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatCount } from '../../utils/format.js';
import { queryPropType } from '../propTypes.js';
import { PARTNER_ERROR_MESSAGES } from './bookingText.js';

/** Says why the list may not match the partner's. `refresh` is the result of `usePartnerRefresh`. */
export function PartnerNotice({ refresh }) {
  const navigation = useNavigation();
  const { providerName, link } = usePartnerLink();

  function getNotice() {
    if (link.isExpired) {
      return {
        message: `${providerName} has signed you out, so its tee times aren't updating.`,
        actionLabel: 'Link again',
        onAction: () => navigation.navigate('PartnerLink'),
      };
    }
    // The list's own banner reports a network error.
    if (refresh.error && refresh.error.code !== 'NETWORK_ERROR') {
      return {
        message: getErrorMessage(refresh.error, PARTNER_ERROR_MESSAGES),
        actionLabel: 'Retry',
        onAction: () => refresh.refetch(),
      };
    }
    return (
      link.skippedCount > 0 && {
        message: `We couldn't find the course for ${formatCount(link.skippedCount, `${providerName} booking`)}. You can add a tee time yourself.`,
      }
    );
  }

  const notice = providerName && link && getNotice();
  return notice ? (
    <View style={{ marginBottom: SPACING.md }}>
      <Banner tone="warning" {...notice} />
    </View>
  ) : null;
}

PartnerNotice.propTypes = { refresh: queryPropType.isRequired };
