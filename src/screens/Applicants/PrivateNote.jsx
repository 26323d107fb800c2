import {
  PRIVATE_NOTE_LENGTH,
  privateNoteSchema,
} from '@dandali/common/applicants.js';
import { useTranslation } from 'react-i18next';
import { useSavePrivateNote } from '../../api/applicants';
import {
  Card,
  Column,
  FormSheet,
  Icon,
  IconCircle,
  Row,
  Text,
  TextField,
  useApiForm,
  useSheet,
} from '../../components';
import { useDraft } from '../../components/forms/useDraft';

function PrivateNoteSheet({ sheet, workflow, application }) {
  const { t } = useTranslation();
  const savePrivateNote = useSavePrivateNote(workflow.resource, application.id);
  const apiForm = useApiForm({
    schema: privateNoteSchema,
    defaultValues: { privateNote: application.privateNote },
    onSubmit: savePrivateNote.mutateAsync,
    onSuccess: sheet.close,
  });
  // The draft keeps unsaved text when the sheet closes or the reviewer moves to another applicant.
  const form = useDraft(apiForm, `privateNote:${application.id}`);
  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('applicants.note.title')}
      subtitle={application.applicant.name}
      submitLabel={t('applicants.note.save')}
    >
      <TextField
        name="privateNote"
        label={t('applicants.note.label')}
        placeholder={t('applicants.note.placeholder')}
        hint={t('applicants.note.hint')}
        length={PRIVATE_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}

export function PrivateNote({ workflow, application }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { privateNote } = application;
  return (
    <>
      <Card gap={8} onPress={sheet.open}>
        <Row gap={12}>
          <IconCircle name="lock-outline" tone="neutral" />
          <Column flex={1}>
            <Text variant="label">
              {privateNote
                ? t('applicants.note.title')
                : t('applicants.note.add')}
            </Text>
            <Text variant="secondary">{t('applicants.note.hint')}</Text>
          </Column>
          <Icon
            name={privateNote ? 'pencil-outline' : 'plus'}
            color="primary"
          />
        </Row>
        {privateNote ? <Text>{privateNote}</Text> : null}
      </Card>
      {sheet.isOpen ? (
        <PrivateNoteSheet
          sheet={sheet}
          workflow={workflow}
          application={application}
        />
      ) : null}
    </>
  );
}
