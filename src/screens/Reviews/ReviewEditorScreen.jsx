import { REVIEW_LENGTH, reviewSchema } from '@dandali/common/reviews.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateReview, useReview, useUpdateReview } from '../../api/reviews';
import {
  Avatar,
  Card,
  Column,
  EditorLoader,
  FormScreen,
  Text,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { StarPicker } from './StarPicker';

function StarsField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'stars' });
  const caption = field.value
    ? t(`reviews.starMeanings.${field.value}`)
    : t('reviews.editor.starsHint');
  return (
    <Column>
      <StarPicker value={field.value} onChange={field.onChange} />
      <Text
        variant="label"
        color={fieldState.error ? 'error' : 'textSecondary'}
        isCentered
        aria-live="polite"
      >
        {fieldState.error?.message ?? caption}
      </Text>
    </Column>
  );
}

function ReviewFields({ purchaseType, avatar, subtitle }) {
  const { t } = useTranslation();
  return (
    <>
      <Card gap={8} padding={18}>
        <Column gap={4} align="center">
          {avatar}
          <Text variant="header" role="heading" isCentered>
            {t(`reviews.prompts.${purchaseType}`)}
          </Text>
          {subtitle ? (
            <Text color="textSecondary" isCentered>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <StarsField />
      </Card>
      <Card>
        <TextField
          name="body"
          label={t('reviews.editor.body')}
          placeholder={t(`reviews.editor.placeholders.${purchaseType}`)}
          hint={t('reviews.editor.visibility')}
          length={REVIEW_LENGTH}
          isOptional
          multiline
        />
      </Card>
    </>
  );
}

function NewReviewForm({ purchase: { id, type, payee }, stars = 0 }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: reviewSchema,
    defaultValues: { stars, body: '' },
    onSubmit: useCreateReview(id).mutateAsync,
    onSuccess: useCloseWithToast(t('reviews.editor.done')),
  });
  return (
    <FormScreen
      form={form}
      title={t('reviews.editor.title')}
      submitLabel={t('reviews.editor.submit')}
    >
      <ReviewFields
        purchaseType={type}
        avatar={<Avatar name={payee.name} url={payee.avatarUrl} size={72} />}
        subtitle={payee.name}
      />
    </FormScreen>
  );
}

function ExistingReviewForm({ review }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: reviewSchema,
    defaultValues: review,
    onSubmit: useUpdateReview(review.id).mutateAsync,
    onSuccess: useCloseWithToast(t('common.changesSaved')),
  });
  return (
    <FormScreen
      form={form}
      title={t('reviews.edit')}
      submitLabel={t('common.save')}
    >
      <ReviewFields
        purchaseType={review.purchaseType}
        subtitle={review.listingTitle}
      />
    </FormScreen>
  );
}

function ReviewLoader({ reviewId }) {
  const { t } = useTranslation();
  const query = useReview(reviewId);
  return (
    <EditorLoader
      query={query}
      title={t('reviews.edit')}
      renderEditor={review => <ExistingReviewForm review={review} />}
    />
  );
}

export function ReviewEditorScreen({ route }) {
  const { reviewId, purchase, stars } = route.params;
  return reviewId ? (
    <ReviewLoader reviewId={reviewId} />
  ) : (
    <NewReviewForm purchase={purchase} stars={stars} />
  );
}
