import { REPLY_LENGTH, replySchema } from '@dandali/common/reviews.js';
import { useTranslation } from 'react-i18next';
import { useReview, useSaveReply } from '../../api/reviews';
import {
  Card,
  EditorLoader,
  FormScreen,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { ReviewByline } from './ReviewCard';

function ReplyForm({ review }) {
  const { t } = useTranslation();
  const saveReply = useSaveReply(review.id);
  const form = useApiForm({
    schema: replySchema,
    defaultValues: { body: review.reply?.body ?? '' },
    onSubmit: saveReply.mutateAsync,
    onSuccess: useCloseWithToast(t('reviews.reply.done')),
  });
  return (
    <FormScreen
      form={form}
      title={t('reviews.reply.action')}
      submitLabel={t('reviews.reply.submit')}
    >
      <Card gap={10}>
        <ReviewByline review={review} />
        {review.body ? <LinkedText text={review.body} isFoldable /> : null}
      </Card>
      <Card>
        <TextField
          name="body"
          label={t('reviews.reply.body')}
          hint={t('reviews.reply.hint')}
          length={REPLY_LENGTH}
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function ReplyEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useReview(route.params.reviewId);
  return (
    <EditorLoader
      query={query}
      title={t('reviews.reply.action')}
      renderEditor={review => <ReplyForm review={review} />}
    />
  );
}
