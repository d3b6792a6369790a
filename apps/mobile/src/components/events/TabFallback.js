import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { ListSkeleton, SPACING } from '../../design-system/index.js';
import { QueryFallback } from '../common/QueryFallback.js';

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });

/** A `QueryFallback` that fills a tab of an event, and scrolls when the tab is short. */
export function TabFallback({
  children = <ListSkeleton rowCount={6} leadingWidth={24} leadingHeight={24} />,
  ...props
}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryFallback {...props}>{children}</QueryFallback>
    </ScrollView>
  );
}

TabFallback.propTypes = { children: PropTypes.node };
