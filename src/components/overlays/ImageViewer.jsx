import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { ZoomableImage } from './ZoomableImage';

/** Shows the uploaded images at `urls` full screen for as long as it is mounted. */
export function ImageViewer({ urls, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const controlStyle = [styles.control, { backgroundColor: colors.backdrop }];

  function formatPosition(index) {
    return t('imageViewer.position', { number: index + 1, total: urls.length });
  }

  function renderStepButton(icon, label, index) {
    return (
      <IconButton
        icon={icon}
        color="onHero"
        label={label}
        isDisabled={!urls[index]}
        onPress={() => listRef.current.scrollToIndex({ index })}
      />
    );
  }

  // On Android a Modal is a separate window, which needs its own GestureHandlerRootView.
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.mediaBackground }]}
      >
        <FlatList
          ref={listRef}
          data={urls}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(data, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: url, index }) => (
            <ZoomableImage
              url={url}
              label={formatPosition(index)}
              size={{ width, height }}
              isZoomed={isZoomed && index === currentIndex}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <IconButton
          icon="close"
          color="onHero"
          label={t('common.close')}
          onPress={onClose}
          style={[controlStyle, styles.closeButton, { top: insets.top + 8 }]}
        />
        {urls.length > 1 && !isZoomed ? (
          <Row
            style={[
              controlStyle,
              styles.pager,
              { bottom: insets.bottom + PAGE_MARGIN },
            ]}
          >
            {renderStepButton(
              'chevron-left',
              t('imageViewer.previous'),
              currentIndex - 1,
            )}
            <Text variant="label" color="onHero" aria-live="polite">
              {formatPosition(currentIndex)}
            </Text>
            {renderStepButton(
              'chevron-right',
              t('imageViewer.next'),
              currentIndex + 1,
            )}
          </Row>
        ) : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  control: { position: 'absolute', borderRadius: RADIUS.pill },
  closeButton: { left: 8 },
  pager: { alignSelf: 'center' },
});
