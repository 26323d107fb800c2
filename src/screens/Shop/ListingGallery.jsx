import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { RemoteImage, Row, Touchable } from '../../components';
import { ImageViewer } from '../../components/overlays/ImageViewer';
import { useTheme } from '../../providers/ThemeProvider';

const ASPECT_RATIO = 4 / 3;

function PageDots({ urls, currentIndex }) {
  const { colors } = useTheme();
  return (
    <Row
      gap={5}
      aria-hidden
      style={[styles.dots, { backgroundColor: colors.backdrop }]}
    >
      {urls.map((url, index) => (
        <View
          key={url}
          style={[
            styles.dot,
            index !== currentIndex && styles.inactiveDot,
            { backgroundColor: colors.onHero },
          ]}
        />
      ))}
    </Row>
  );
}

/** Pages through the photos at `urls`. A tap opens them full screen. */
export function ListingGallery({ urls }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width =
    useSafeAreaFrame().width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  return (
    <View style={styles.gallery}>
      <FlatList
        data={urls}
        keyExtractor={url => url}
        renderItem={({ item: url, index }) => (
          <Touchable
            aria-label={t('shop.detail.openPhoto', {
              number: index + 1,
              total: urls.length,
            })}
            onPress={() => setViewerIndex(index)}
          >
            <RemoteImage
              url={url}
              variant="feed"
              style={{ width, height: width / ASPECT_RATIO }}
            />
          </Touchable>
        )}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // A photo is downloaded only when the member swipes near it.
        initialNumToRender={1}
        windowSize={2}
        onScroll={event =>
          setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      />
      {urls.length > 1 ? (
        <PageDots urls={urls} currentIndex={currentIndex} />
      ) : null}
      {viewerIndex === null ? null : (
        <ImageViewer
          urls={urls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  dots: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    paddingVertical: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  inactiveDot: { opacity: 0.45 },
});
