import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, ListGroup, ListRow, Section } from '../../design-system/index.js';
import { usePartnerLink } from '../../hooks/bookings/usePartnerLink.js';
import { useAction } from '../../hooks/useAction.js';
import { formatTimestamp } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';

/** Offers to link a partner account, or to refresh and unlink the linked one. */
export function PartnerSection({ isRefreshing = false, onRefresh }) {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { providerName, link, unlinkAccount } = usePartnerLink();
  const unlinking = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Unlink this account?',
      message:
        "Its tee times and passes leave Pipit, but aren't cancelled. You keep your rounds and points.",
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkAccount();
    }
  });

  if (!providerName && !link) {
    return null;
  }

  return (
    <Section title="Booking account">
      {link ? (
        <ListGroup>
          <ListRow
            icon="link"
            title={link.accountName}
            subtitle={joinDetails(
              providerName,
              link.syncedAt && !link.isExpired && `Updated ${formatTimestamp(link.syncedAt)}`,
            )}
            trailing={
              onRefresh && (
                <Button
                  label="Refresh tee times"
                  icon="refresh"
                  variant="link"
                  isIconOnly
                  isLoading={isRefreshing}
                  onPress={onRefresh}
                />
              )
            }
          />
          <ListRow icon="unlink" title="Unlink account" isDestructive onPress={unlinking.run} />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="link"
            title={`Link ${providerName}`}
            subtitle="Bring in your bookings"
            onPress={() => navigation.navigate('PartnerLink')}
          />
        </ListGroup>
      )}
    </Section>
  );
}

PartnerSection.propTypes = { isRefreshing: PropTypes.bool, onRefresh: PropTypes.func };
