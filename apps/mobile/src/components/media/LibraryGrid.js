import { createRange } from '@pipit/domain/common';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext.js';
import {
  Banner,
  Row,
  Skeleton,
  SPACING,
  StateView,
  useRefreshControl,
} from '../../design-system/index.js';
import { useLibraryAssets } from '../../hooks/media/useLibraryAssets.js';
import { useMediaPermission } from '../../hooks/media/useMediaPermission.js';
import { useAction } from '../../hooks/useAction.js';
import { PermissionDenied } from '../common/PermissionDenied.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { LibraryTile } from './LibraryTile.js';

const COLUMN_COUNT = 3;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: 1 },
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

function GridSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {createRange(1, 4).map((rowNumber) => (
        <Row key={rowNumber}>
          {createRange(1, COLUMN_COUNT).map((columnNumber) => (
            <View key={columnNumber} style={styles.cell}>
              <Skeleton height="100%" radius={0} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

/**
 * The phone's photos or videos, for a `Screen` with `isScrollable={false}`. It asks for permission,
 * and `deniedMessage` says what that is for. The pressed tile is busy until `onSelect(asset)`
 * settles. A rejection shows as a toast, and `errorMessages` adds messages by code. An empty library
 * offers `emptyAction`, `{ actionLabel, onAction }`.
 */
export function LibraryGrid({ mediaType, deniedMessage, errorMessages, emptyAction, onSelect }) {
  const { photoLibrary } = usePlatform();
  const permission = useMediaPermission(photoLibrary, mediaType);
  const query = useLibraryAssets(mediaType, permission);
  const refreshControl = useRefreshControl(query.refetch);
  const [selectedId, setSelectedId] = useState(null);
  const pluralName = `${mediaType}s`;
  const icon = mediaType === 'photo' ? 'images-outline' : 'videocam-outline';
  const isLimited = permission === 'limited';

  const selection = useAction(
    (asset) => {
      setSelectedId(asset.id);
      return onSelect(asset);
    },
    { messages: errorMessages },
  );
  const accessChange = useAction(async () => {
    await photoLibrary.changeSelection(mediaType);
    await query.refetch();
  });

  if (permission === 'denied') {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <PermissionDenied icon={icon} title="Library access is off" message={deniedMessage} />
      </ScrollView>
    );
  }

  return (
    <FlatList
      data={query.data}
      numColumns={COLUMN_COUNT}
      initialNumToRender={7}
      windowSize={7}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <LibraryTile
            asset={item}
            number={index + 1}
            isLoading={selection.isRunning && item.id === selectedId}
            onPress={() => selection.run(item)}
          />
        </View>
      )}
      ListHeaderComponent={
        isLimited ? (
          <View style={styles.banner}>
            <Banner
              icon="lock-closed-outline"
              message={`Pipit sees only the ${pluralName} you've allowed.`}
              actionLabel="Allow more"
              onAction={accessChange.run}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.data ? (
          <StateView
            icon={icon}
            title={`No ${pluralName} here`}
            message={
              isLimited
                ? `Tap Allow more to choose the ${pluralName} that Pipit can use.`
                : `The ${pluralName} on your phone will show up here.`
            }
            {...emptyAction}
          />
        ) : (
          <QueryFallback query={query} errorTitle={`Couldn't open your ${pluralName}`}>
            <GridSkeleton />
          </QueryFallback>
        )
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

LibraryGrid.propTypes = {
  mediaType: PropTypes.oneOf(['photo', 'video']).isRequired,
  deniedMessage: PropTypes.string.isRequired,
  errorMessages: PropTypes.objectOf(PropTypes.string),
  emptyAction: PropTypes.shape({ actionLabel: PropTypes.string, onAction: PropTypes.func }),
  onSelect: PropTypes.func.isRequired,
};
