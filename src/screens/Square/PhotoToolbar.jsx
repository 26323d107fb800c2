import { MAX_POST_IMAGE_COUNT } from '@dandali/common/posts.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePostQueue } from '../../api/postQueue';
import {
  IconButton,
  Row,
  showErrorToast,
  Text,
  usePhotoActions,
} from '../../components';

/** Adds photos from the camera or library to the `images` field of `form`. `shouldPickPhotos` opens the library immediately. */
export function PhotoToolbar({ form, photoCount, shouldPickPhotos }) {
  const { t } = useTranslation();
  const { photoStore } = usePostQueue();
  const { getValues, setValue } = form.methods;
  const remainingCount = MAX_POST_IMAGE_COUNT - photoCount;

  function appendPhotos(photos) {
    const images = [...getValues('images'), ...photos].slice(
      0,
      MAX_POST_IMAGE_COUNT,
    );
    setValue('images', images, { shouldDirty: true });
  }

  async function handlePick(files) {
    // Blocks submission until the copies exist, which can take a moment on a slow phone.
    form.setPendingUploadCount(count => count + 1);
    await photoStore.savePhotos(files).then(appendPhotos, showErrorToast);
    form.setPendingUploadCount(count => count - 1);
  }

  const [cameraAction, libraryAction] = usePhotoActions({
    maxCount: remainingCount,
    onPick: handlePick,
  });

  const openLibrary = useEffectEvent(
    () => remainingCount > 0 && libraryAction.onPress(),
  );
  useEffect(() => {
    if (shouldPickPhotos) {
      openLibrary();
    }
  }, [shouldPickPhotos]);

  return (
    <Row gap={4} style={styles.toolbar}>
      {[libraryAction, cameraAction].map(({ icon, title, onPress }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={title}
          isDisabled={remainingCount === 0}
          onPress={onPress}
        />
      ))}
      <Text variant="secondary" style={styles.count}>
        {t('composer.photoCount', {
          count: photoCount,
          max: MAX_POST_IMAGE_COUNT,
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -8, marginLeft: -10 },
  count: { marginLeft: 'auto' },
});
