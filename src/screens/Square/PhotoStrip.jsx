import { MAX_POST_IMAGE_COUNT } from '@dandali/common/posts.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePostQueue } from '../../api/postQueue';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { Icon, RemoteImage, Row, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

function StoredPhoto({ fileName }) {
  const { photoStore } = usePostQueue();
  const [file, setFile] = useState(null);
  useEffect(() => {
    photoStore.getFile(fileName).then(setFile);
  }, [fileName, photoStore]);
  return file ? (
    <Image
      source={{ uri: file.uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Icon name="image-outline" />
  );
}

function RemoveButton({ number, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('composer.removePhoto', { number })}
      onPress={onPress}
      style={styles.removeButton}
    >
      <View style={[styles.removeIcon, { backgroundColor: colors.backdrop }]}>
        <Icon name="close" size={16} color="onHero" />
      </View>
    </Touchable>
  );
}

/** Thumbnails of the `photos` of an unsent post (see `createPhotoStore`). `onRemove` receives a photo. */
export function PhotoStrip({ photos, onRemove }) {
  const { colors } = useTheme();
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row>
      {photos.map((photo, index) => (
        <View
          key={photo.fileName ?? photo.url}
          style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
        >
          {photo.fileName ? (
            <StoredPhoto fileName={photo.fileName} />
          ) : (
            <RemoteImage
              url={photo.url}
              variant="card"
              style={StyleSheet.absoluteFill}
            />
          )}
          {onRemove ? (
            <RemoveButton number={index + 1} onPress={() => onRemove(photo)} />
          ) : null}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    maxWidth: `${100 / MAX_POST_IMAGE_COUNT}%`,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { padding: 4, borderRadius: RADIUS.pill },
});
