import {
  CONTENT_DESCRIPTION_LENGTH,
  CONTENT_TITLE_LENGTH,
  eventSchema,
} from '@dandali/common/content.js';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import {
  CoverField,
  FormScreen,
  FormSection,
  Notice,
  SelectField,
  TextField,
} from '../../../components';
import { DraftNotice } from '../../../components/forms/DraftNotice';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentEditor } from '../ContentEditor';
import { useContentForm } from '../useContentForm';
import { StartTimeField } from './StartTimeField';

const DEFAULT_START_HOUR = 18;

function getDefaultStartTime() {
  return dayjs()
    .add(1, 'week')
    .hour(DEFAULT_START_HOUR)
    .startOf('hour')
    .toISOString();
}

function listDurationOptions(t) {
  return [
    ...[30, 45].map(count => ({
      value: count,
      label: t('events.duration.minutes', { count }),
    })),
    ...[1, 1.5, 2, 3, 4, 8].map(count => ({
      value: count * 60,
      label: t('events.duration.hours', { count }),
    })),
    ...[1, 2, 3].map(count => ({
      value: count * 24 * 60,
      label: t('events.duration.days', { count }),
    })),
  ];
}

function EventForm({ title, content }) {
  const { t } = useTranslation();
  const form = useContentForm({
    schema: eventSchema,
    content,
    newValues: {
      kind: 'event',
      startsAt: getDefaultStartTime(),
      durationMin: 60,
      location: '',
      onlineUrl: '',
    },
    detailRoute: CONTENT_ROUTES.event,
    publishedMessage: t('events.editor.published'),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={form.submitLabel}>
      <DraftNotice form={form} />
      {content?.attendeeCount ? (
        <Notice icon="bell-outline" message={t('events.editor.changeNotice')} />
      ) : null}
      <FormSection
        icon="bullhorn-outline"
        title={t('events.editor.sections.event')}
      >
        <CoverField name="coverUrl" />
        <TextField
          name="title"
          label={t('content.titleLabel')}
          placeholder={t('events.editor.titlePlaceholder')}
          length={CONTENT_TITLE_LENGTH}
          nextField="body"
        />
        <TextField
          name="body"
          label={t('events.about')}
          placeholder={t('events.editor.bodyPlaceholder')}
          length={CONTENT_DESCRIPTION_LENGTH}
          isOptional
          multiline
        />
      </FormSection>
      <FormSection
        icon="calendar-clock-outline"
        title={t('events.editor.sections.time')}
      >
        <StartTimeField />
        <SelectField
          name="durationMin"
          label={t('events.editor.duration')}
          options={listDurationOptions(t)}
        />
      </FormSection>
      <FormSection
        icon="map-marker-outline"
        title={t('events.editor.sections.location')}
      >
        <TextField
          name="location"
          label={t('events.editor.venue')}
          placeholder={t('events.editor.venuePlaceholder')}
          hint={t('fieldErrors.EVENT_LOCATION_REQUIRED')}
          autoCapitalize="words"
          nextField="onlineUrl"
        />
        <TextField
          name="onlineUrl"
          label={t('events.editor.link')}
          placeholder={t('events.editor.linkPlaceholder')}
          hint={t('events.linkHidden')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChange={() => form.methods.clearErrors('location')}
        />
      </FormSection>
    </FormScreen>
  );
}

export function EventEditorScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ContentEditor
      contentId={route.params?.contentId}
      createTitle={t('events.editor.createTitle')}
      editTitle={t('events.editor.editTitle')}
      renderForm={props => <EventForm {...props} />}
    />
  );
}
