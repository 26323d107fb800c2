import { COMMENT_BODY_LENGTH, commentSchema } from '@dandali/common/posts.js';
import { useTranslation } from 'react-i18next';
import { useUpdateComment } from '../../api/comments';
import { FormSheet, TextField, useApiForm } from '../../components';

export function CommentEditorSheet({ sheet, comment, onSaved }) {
  const { t } = useTranslation();
  const updateComment = useUpdateComment();
  const form = useApiForm({
    schema: commentSchema,
    defaultValues: { body: comment.body },
    onSubmit: ({ body }) => updateComment.mutateAsync({ id: comment.id, body }),
    onSuccess: () => sheet.close().then(onSaved),
  });
  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('comments.edit')}
      submitLabel={t('common.save')}
    >
      <TextField
        name="body"
        label={t('comments.label')}
        length={COMMENT_BODY_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
