import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, RemoteImage, Row, Touchable } from '../../components';
import { ImageViewer } from '../../components/overlays/ImageViewer';

const TILE_GAP = 2;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

// `columns` lists the image indexes of each column, from the top. The `variants` of a layout total 36 KB at most.
const LAYOUTS_BY_IMAGE_COUNT = {
  1: { columns: [[0]], variants: ['feed'] },
  2: { columns: [[0], [1]], variants: ['card', 'card'], aspectRatio: 16 / 9 },
  3: {
    columns: [[0], [1, 2]],
    variants: ['card', 'tile', 'tile'],
    aspectRatio: 3 / 2,
  },
  4: {
    columns: [
      [0, 2],
      [1, 3],
    ],
    variants: ['tile', 'tile', 'tile', 'tile'],
    aspectRatio: 4 / 3,
  },
};

/** One to four images at a size that is known before they load. A tap opens the viewer. */
export function PostImages({ post }) {
  const { t } = useTranslation();
  const [viewerProps, setViewerProps] = useState(null);
  const { images: urls, imageAspectRatio } = post;
  const layout = LAYOUTS_BY_IMAGE_COUNT[urls.length];
  const aspectRatio =
    layout.aspectRatio ??
    Math.min(Math.max(imageAspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  function renderTile(index) {
    return (
      <Touchable
        key={index}
        aria-label={t('imageViewer.position', {
          number: index + 1,
          total: urls.length,
        })}
        onPress={() => setViewerProps({ urls, initialIndex: index })}
        style={styles.fill}
      >
        <RemoteImage
          url={urls[index]}
          variant={layout.variants[index]}
          style={styles.fill}
        />
      </Touchable>
    );
  }

  return (
    <>
      <Row
        gap={TILE_GAP}
        align="stretch"
        style={[styles.grid, { aspectRatio }]}
      >
        {layout.columns.map(indexes => (
          <Column key={indexes[0]} flex={1} gap={TILE_GAP}>
            {indexes.map(renderTile)}
          </Column>
        ))}
      </Row>
      {viewerProps ? (
        <ImageViewer {...viewerProps} onClose={() => setViewerProps(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', marginTop: 12 },
  fill: { flex: 1 },
});
