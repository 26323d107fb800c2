import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateComment, useUpdateComment } from '../../api/comments';
import { useConfirm } from '../../components';

/**
 * Returns `sendComment({ body })`, which resolves with the stored comment. Attempts share a key until one succeeds,
 * so after a lost reply the server returns the earlier text. `body` may then be a correction or another comment,
 * and replaces that text only if the member confirms.
 */
export function useCommentSender(postId) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const createComment = useCreateComment(postId);
  const updateComment = useUpdateComment();
  const [idempotencyKey, setIdempotencyKey] = useState(nanoid);

  function confirmReplacement({ body }) {
    return requestConfirmation({
      title: t('comments.replace.title'),
      message: t('comments.replace.message', { body }),
      confirmLabel: t('comments.replace.confirm'),
      cancelLabel: t('comments.replace.cancel'),
    });
  }

  return async function sendComment({ body }) {
    const comment = await createComment.mutateAsync({ body, idempotencyKey });
    const shouldReplace =
      comment.body !== body && (await confirmReplacement(comment));
    if (shouldReplace) {
      await updateComment.mutateAsync({ id: comment.id, body });
    }
    setIdempotencyKey(nanoid());
    return shouldReplace ? { ...comment, body } : comment;
  };
}
