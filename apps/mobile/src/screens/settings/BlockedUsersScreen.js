import { Avatar } from '../../components/common/Avatar.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, CardList, Header, ListRow, Screen, StateView } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';

export function BlockedUsersScreen() {
  const { api } = useSession();
  const { showToast } = useFeedback();
  const blocks = useApiQuery('/blocks');
  const unblock = useAction(async ({ id, displayName }) => {
    await api.delete(`/blocks/${id}`);
    await blocks.refetch();
    showToast(`${displayName} is unblocked`);
  });
  const header = <Header title="Blocked users" />;

  if (!blocks.data?.items.length) {
    return (
      <Screen header={header} onRefresh={blocks.refetch}>
        {blocks.data ? (
          <StateView
            icon="chatbubbles-outline"
            title="No one is blocked"
            message="Block someone from their message in an event chat, and you won't see what they write."
          />
        ) : (
          <QueryFallback query={blocks} errorTitle="Can't load blocked users" />
        )}
      </Screen>
    );
  }

  const renderUser = (user) => (
    <ListRow
      title={user.displayName}
      leading={<Avatar name={user.displayName} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${user.displayName}`}
          variant="link"
          isCompact
          onPress={() => unblock.run(user)}
        />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        items={blocks.data.items}
        renderItem={renderUser}
        ListHeaderComponent={<StaleDataBanner query={blocks} subject="this list" isListHeader />}
        onRefresh={blocks.refetch}
      />
    </Screen>
  );
}
