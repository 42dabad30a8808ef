import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRenderWindow } from '../../hooks/useRenderWindow.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { CardRow } from './Card.js';

/** The frame of every screen: background, top safe area and keyboard avoidance. */
export function Screen({ children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: Math.max(insets.top, spacing.md) }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

function useScrollProps() {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    style: styles.scroll,
    contentContainerStyle: [styles.content, { paddingBottom: insets.bottom + spacing.xl }],
    keyboardShouldPersistTaps: 'handled',
  };
}

/** Scrolling content with the screen gutter and a gap between children. */
export function ScreenScrollView({ children, isCentered = false, ...scrollViewProps }) {
  const styles = useStyles();
  return (
    <ScrollView {...useScrollProps()} {...scrollViewProps}>
      <View style={[styles.stack, isCentered && styles.centered]}>{children}</View>
    </ScrollView>
  );
}

function getIndexKey(_, index) {
  return String(index);
}

/**
 * A virtualized list whose rows form one card, between an optional header and footer. Rows are keyed
 * by index, so that filtering updates them in place. A row with state needs its own `key`.
 */
export function ScreenList({ data, renderRow, header, footer, ...flatListProps }) {
  const styles = useStyles();
  const { windowSize, onScroll, onHeaderLayout } = useRenderWindow();
  return (
    <FlatList
      {...useScrollProps()}
      data={data}
      renderItem={({ item, index }) => (
        <CardRow index={index} rowCount={data.length}>
          {renderRow(item, index)}
        </CardRow>
      )}
      ListHeaderComponent={
        header && (
          <View style={[styles.stack, styles.header]} onLayout={onHeaderLayout}>
            {header}
          </View>
        )
      }
      ListFooterComponent={footer && <View style={[styles.stack, styles.footer]}>{footer}</View>}
      keyExtractor={getIndexKey}
      windowSize={windowSize}
      onScroll={onScroll}
      {...flatListProps}
    />
  );
}

/** Holds a screen's main action below the scrolling content. */
export function BottomBar({ children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maximumContentWidth, alignSelf: 'center' },
  scroll: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  stack: { gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
  bottomBar: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
