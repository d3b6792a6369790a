import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, stylePropType, useTheme } from '../theming.js';
import { SPACING } from '../tokens.js';
import { useRefreshControl } from '../useRefreshControl.js';
import { Row } from './Layout.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { backgroundColor: colors.hero },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: borderWidth,
  },
}));

/**
 * The frame of a screen: a fixed `header`, the content, and a `footer` of buttons, all clear of the
 * safe areas and the keyboard. Pass `isScrollable={false}` when the content is its own list.
 * A change of `contentKey` remounts the content, scrolled to the top.
 */
export function Screen({
  header,
  footer,
  hasHeroHeader = false,
  isScrollable = true,
  contentKey,
  contentStyle,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const footerPadding = Math.max(bottomInset, SPACING.md);
  // The keyboard covers the bottom safe area, so it may also cover the footer's padding for it.
  const keyboardOffset = footer ? SPACING.md - footerPadding : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar barStyle={isDark || hasHeroHeader ? 'light-content' : 'dark-content'} />
      )}
      <View style={[hasHeroHeader && styles.hero, { paddingTop: insets.top }]}>{header}</View>
      {isScrollable ? (
        <ScrollView
          key={contentKey}
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: hasHeroHeader ? SPACING.lg : SPACING.xs,
              paddingBottom: contentInset + SPACING.lg,
            },
            contentStyle,
          ]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: contentInset }, contentStyle]}>{children}</View>
      )}
      {footer && (
        <Row gap="sm" align="stretch" style={[styles.footer, { paddingBottom: footerPadding }]}>
          {footer}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  header: PropTypes.node,
  footer: PropTypes.node,
  hasHeroHeader: PropTypes.bool,
  isScrollable: PropTypes.bool,
  contentKey: PropTypes.number,
  contentStyle: stylePropType,
  onRefresh: PropTypes.func,
  children: PropTypes.node,
};
