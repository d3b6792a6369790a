import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { FirstSwingTips } from '../../components/swings/FirstSwingTips.js';
import { SwingRow } from '../../components/swings/SwingRow.js';
import { THUMBNAIL_SIZE } from '../../components/swings/SwingThumbnail.js';
import {
  Badge,
  Button,
  CardList,
  Column,
  ListSkeleton,
  Screen,
  SPACING,
  TabHeader,
} from '../../design-system/index.js';
import { useSwingList } from '../../hooks/swings/useSwings.js';

const MESSAGES = { NETWORK_ERROR: 'Your earlier swings need a connection.' };

export function SwingsScreen() {
  const navigation = useNavigation();
  const { query, swings } = useSwingList();
  const isEmpty = swings.length === 0;

  const actions = (
    <>
      <Button
        label="Choose from library"
        icon="images-outline"
        variant="secondary"
        isIconOnly
        onPress={() => navigation.navigate('SwingLibrary')}
      />
      <Button
        label="Record swing"
        icon="videocam"
        isFlexible
        onPress={() => navigation.navigate('SwingCamera')}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Swing" action={<Badge label="Beta" tone="primary" />} />}
      footer={actions}
      isScrollable={isEmpty}
      onRefresh={query.refetch}
    >
      {isEmpty && query.data && <FirstSwingTips />}
      {isEmpty && !query.data && (
        <QueryFallback query={query} errorTitle="Can't load your swings">
          <ListSkeleton
            rowCount={4}
            leadingWidth={THUMBNAIL_SIZE.width}
            leadingHeight={THUMBNAIL_SIZE.height}
          />
        </QueryFallback>
      )}
      {!isEmpty && (
        <CardList
          items={swings}
          renderItem={(swing) => <SwingRow swing={swing} />}
          ListHeaderComponent={<StaleDataBanner query={query} subject="your swings" isListHeader />}
          ListFooterComponent={
            <Column style={{ marginTop: SPACING.lg }}>
              {query.isFetchingNextPage && <ActivityIndicator />}
              {!query.data && (
                <ErrorBanner
                  error={query.error}
                  messages={MESSAGES}
                  onRetry={() => query.refetch()}
                />
              )}
            </Column>
          }
          onEndReached={query.loadNextPage}
          onRefresh={query.refetch}
        />
      )}
    </Screen>
  );
}
