import { COMMENTS_KEY } from '../../api/postCache';
import { SQUARE_ROUTES } from '../../utils/routes/square';

const newComment = {
  route: SQUARE_ROUTES.post,
  invalidatedKeys: [COMMENTS_KEY],
};

export const SQUARE_NOTIFICATION_TYPES = {
  post_commented: { ...newComment, icon: 'comment-outline', tone: 'primary' },
  question_answered: {
    ...newComment,
    icon: 'comment-check-outline',
    tone: 'success',
  },
};
