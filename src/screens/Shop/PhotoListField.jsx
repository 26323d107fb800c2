import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  ActionSheet,
  FieldFrame,
  Icon,
  RemoteImage,
  Row,
  Text,
  Touchable,
  UploadStatus,
  usePhotoActions,
  useSheet,
  useUpload,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

function PhotoTile({ url, index, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('selling.photos.edit', { number: index + 1 })}
      onPress={onPress}
    >
      <RemoteImage url={url} variant="avatar" style={styles.tile} />
      <View style={[styles.editBadge, { backgroundColor: colors.backdrop }]}>
        <Icon name="pencil" size={14} color="onHero" />
      </View>
    </Touchable>
  );
}

function AddPhotosTile({ isFirst, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('selling.photos.add')}
      requiresNetwork
      style={[
        styles.tile,
        styles.addTile,
        isFirst && styles.wideTile,
        { backgroundColor: colors.primaryContainer },
      ]}
      {...props}
    >
      <Icon name="camera-plus-outline" size={28} color="primary" />
      {isFirst ? (
        <Text variant="bodyStrong" color="primary">
          {t('selling.photos.add')}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** Stores the URLs of up to `maxCount` photos. They upload one at a time, which keeps their order. */
export function PhotoListField({ name, maxCount }) {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const [selectedUrl, setSelectedUrl] = useState(null);
  const queuedFilesRef = useRef([]);
  const sourceSheet = useSheet();
  const photoSheet = useSheet();
  const urls = field.value;

  const uploader = useUpload({
    kind: 'image',
    onUploaded(media) {
      field.onChange([...getValues(name), media.url]);
      uploadFiles(queuedFilesRef.current);
    },
  });

  function uploadFiles([file, ...otherFiles]) {
    queuedFilesRef.current = otherFiles;
    if (file) {
      uploader.startUpload(file);
    }
  }

  function handleSelect(url) {
    setSelectedUrl(url);
    photoSheet.open();
  }

  const sourceActions = usePhotoActions({
    maxCount: maxCount - urls.length,
    onPick: uploadFiles,
  });
  const otherUrls = urls.filter(url => url !== selectedUrl);
  const coverAction = {
    icon: 'star-outline',
    title: t('selling.photos.makeCover'),
    onPress: () => field.onChange([selectedUrl, ...otherUrls]),
  };
  const removeAction = {
    icon: 'trash-can-outline',
    tone: 'error',
    title: t('photo.remove'),
    onPress: () => field.onChange(otherUrls),
  };
  return (
    <FieldFrame
      ref={field.ref}
      label={t('selling.photos.label')}
      hint={t('selling.photos.hint', { maxCount })}
      error={fieldState.error}
    >
      <Row canWrap>
        {urls.map((url, index) => (
          <PhotoTile
            key={url}
            url={url}
            index={index}
            onPress={() => handleSelect(url)}
          />
        ))}
        {urls.length < maxCount ? (
          <AddPhotosTile
            isFirst={urls.length === 0}
            isDisabled={uploader.upload !== null}
            onPress={sourceSheet.open}
          />
        ) : null}
      </Row>
      {uploader.upload ? <UploadStatus uploader={uploader} /> : null}
      <ActionSheet
        sheet={sourceSheet}
        title={t('selling.photos.add')}
        actions={sourceActions}
      />
      <ActionSheet
        sheet={photoSheet}
        title={t('selling.photos.edit', {
          number: urls.indexOf(selectedUrl) + 1,
        })}
        actions={
          selectedUrl === urls[0] ? [removeAction] : [coverAction, removeAction]
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { width: 76, height: 76, borderRadius: RADIUS.card },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  wideTile: { width: '100%', height: 120 },
  editBadge: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 5,
    borderRadius: RADIUS.pill,
  },
});
