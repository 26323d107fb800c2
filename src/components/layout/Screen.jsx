import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute, useScrollToTop } from '@react-navigation/native';
import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';
import { usePlayerState } from '../../providers/PlayerProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { MiniPlayer } from '../player/MiniPlayer';
import { OfflineBanner } from '../states/OfflineBanner';

const BottomInsetContext = createContext(0);

/** Returns the padding that keeps the end of scrolling content clear of the system navigation bar. */
export function useContentBottomPadding() {
  return useContext(BottomInsetContext) + PAGE_MARGIN;
}

/** The frame of every screen. The offline banner shows the fetch time of `query`. */
export function Screen({ header, footer, query, offlineMessage, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;
  const { params } = useRoute();
  const episodeId = usePlayerState(state => state.episode?.id);
  // The tab bar has its own mini player, and the screen of the current episode has the full controls.
  const hasMiniPlayer =
    Boolean(episodeId) && !hasTabBar && episodeId !== params?.contentId;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <OfflineBanner message={offlineMessage} savedAt={query?.dataUpdatedAt} />
      <BottomInsetContext value={hasMiniPlayer ? 0 : bottomInset}>
        <View style={styles.fill}>{children}</View>
      </BottomInsetContext>
      {hasMiniPlayer ? <MiniPlayer bottomInset={bottomInset} /> : null}
      {footer}
    </View>
  );
}

/** A scrolling column with the page margins. */
export function ScrollContent(props) {
  const scrollRef = useRef(null);
  const paddingBottom = useContentBottomPadding();
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingTop: 4,
    paddingHorizontal: PAGE_MARGIN,
  },
});
