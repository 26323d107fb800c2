import {
  applicationSchema,
  COVER_NOTE_LENGTH,
} from '@dandali/common/applications.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateApplication } from '../../api/applications';
import {
  DocumentField,
  FormSheet,
  ListGroup,
  ListRow,
  showToast,
  TextField,
  useApiForm,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { JOB_ROUTES } from '../../utils/routes/jobs';

export function ApplySheet({ sheet, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useDeviceAdapters();
  const createApplication = useCreateApplication(job.id);
  const [cv, setCv] = useState(null);
  const form = useApiForm({
    schema: applicationSchema,
    defaultValues: { coverNote: '', cvUrl: null },
    onSubmit: createApplication.mutateAsync,
    async onSuccess() {
      await sheet.close();
      navigation.navigate(JOB_ROUTES.applications);
      showToast(t('applications.sent'));
      // Requested after an application, because its status changes arrive as notifications.
      await permissions.requestPermission('notifications');
    },
  });

  function handleCvChange(document) {
    setCv(document);
    form.methods.setValue('cvUrl', document?.url ?? null, {
      shouldDirty: true,
    });
  }

  async function handleCvPreview() {
    await sheet.close();
    navigation.navigate(ACCOUNT_ROUTES.document, {
      url: cv.url,
      fileName: cv.fileName,
    });
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      sheet.open();
    });
  }

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('applications.applyTitle', { company: job.company.name })}
      subtitle={job.title}
      submitLabel={t('applications.send')}
    >
      <TextField
        name="coverNote"
        label={t('applications.coverNote')}
        placeholder={t('applications.coverNotePlaceholder')}
        hint={t('applications.coverNoteHint', COVER_NOTE_LENGTH)}
        length={COVER_NOTE_LENGTH}
        multiline
      />
      <DocumentField
        label={t('applications.cv')}
        attachLabel={t('applications.attachCv')}
        isOptional
        document={cv}
        onChange={handleCvChange}
        onPreview={handleCvPreview}
      />
      {job.lastCv && !cv && form.pendingUploadCount === 0 ? (
        <ListGroup>
          <ListRow
            icon="history"
            title={t('applications.useLastCv')}
            subtitle={t('applications.lastCvHint', {
              fileName: job.lastCv.fileName,
            })}
            hasChevron={false}
            onPress={() => handleCvChange(job.lastCv)}
          />
        </ListGroup>
      ) : null}
    </FormSheet>
  );
}
