import PropTypes from 'prop-types';
import { FlatList, View } from 'react-native';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING } from '../tokens.js';
import { useRefreshControl } from '../useRefreshControl.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: borderWidth,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));

/** A virtualized list that looks like a `ListGroup`. Items have an `id`; other props go to `FlatList`. */
export function CardList({ items, renderItem, onRefresh, ...props }) {
  const styles = useStyles();

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.item,
            index === 0 && styles.firstItem,
            index === items.length - 1 && styles.lastItem,
          ]}
        >
          {renderItem(item)}
        </View>
      )}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}

CardList.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string })).isRequired,
  renderItem: PropTypes.func.isRequired,
  onRefresh: PropTypes.func,
};
