import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../content/RemoteImage';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { ImageViewer } from '../overlays/ImageViewer';

/** The images of a reported item, uncropped. A tap opens the viewer. */
export function ImageTiles({ urls }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState(null);
  if (urls.length === 0) {
    return null;
  }
  return (
    <Row gap={6} canWrap>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={t('imageViewer.position', {
            number: index + 1,
            total: urls.length,
          })}
          onPress={() => setViewerIndex(index)}
          style={styles.tile}
        >
          <RemoteImage
            url={url}
            variant="card"
            resizeMode="contain"
            style={styles.image}
          />
        </Touchable>
      ))}
      {viewerIndex === null ? null : (
        <ImageViewer
          urls={urls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48.5%',
    aspectRatio: 4 / 3,
    borderRadius: 8,
    overflow: 'hidden',
  },
  image: { flex: 1 },
});
