import {
  CONTENT_DESCRIPTION_LENGTH,
  CONTENT_TITLE_LENGTH,
  podcastSchema,
} from '@dandali/common/content.js';
import { getMaxUploadMegabytes } from '@dandali/common/media.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  FormSection,
  PhotoField,
  TextField,
} from '../../../components';
import { DraftNotice } from '../../../components/forms/DraftNotice';
import { FileField } from '../../../components/forms/FileField';
import { EpisodeArtwork } from '../../../components/player/EpisodeArtwork';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentEditor } from '../ContentEditor';
import { useContentForm } from '../useContentForm';
import { describeAudio } from './PodcastCard';

function AudioField({ episode }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'mediaUrl' });
  // The reply of POST /media is a form value, so that a draft keeps the name and duration of the file.
  const { field: uploadField } = useController({ name: 'upload' });
  const attachment = field.value && {
    icon: 'waveform',
    title: uploadField.value?.fileName ?? t('podcasts.editor.currentAudio'),
    subtitle: describeAudio(uploadField.value ?? episode),
  };

  function handleChange(upload) {
    field.onChange(upload?.url ?? null);
    uploadField.onChange(upload);
  }

  return (
    <FileField
      ref={field.ref}
      kind="audio"
      label={t('podcasts.editor.audio')}
      attachLabel={t('podcasts.editor.attach')}
      limitText={t('podcasts.editor.limit', {
        maxMegabytes: getMaxUploadMegabytes('audio'),
      })}
      hint={t('podcasts.editor.audioHint')}
      error={fieldState.error}
      attachment={attachment}
      onChange={handleChange}
    />
  );
}

function PodcastForm({ title, content }) {
  const { t } = useTranslation();
  const form = useContentForm({
    schema: podcastSchema,
    content,
    newValues: { kind: 'podcast', mediaUrl: null, upload: null },
    detailRoute: CONTENT_ROUTES.podcast,
    publishedMessage: t('podcasts.editor.published'),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={form.submitLabel}>
      <DraftNotice form={form} />
      <Card>
        <AudioField episode={content} />
      </Card>
      <FormSection icon="podcast" title={t('podcasts.editor.details')}>
        <PhotoField
          name="coverUrl"
          addLabel={t('photo.addCover')}
          changeLabel={t('photo.changeCover')}
          hint={t('podcasts.editor.coverHint')}
          renderPreview={url => <EpisodeArtwork url={url} size={72} />}
        />
        <TextField
          name="title"
          label={t('content.titleLabel')}
          placeholder={t('podcasts.editor.titlePlaceholder')}
          length={CONTENT_TITLE_LENGTH}
          nextField="body"
        />
        <TextField
          name="body"
          label={t('podcasts.about')}
          placeholder={t('podcasts.editor.bodyPlaceholder')}
          length={CONTENT_DESCRIPTION_LENGTH}
          isOptional
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}

export function PodcastEditorScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ContentEditor
      contentId={route.params?.contentId}
      createTitle={t('podcasts.editor.createTitle')}
      editTitle={t('podcasts.editor.editTitle')}
      renderForm={props => <PodcastForm {...props} />}
    />
  );
}
