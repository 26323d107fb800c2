import { COMMENTS_KEY } from '../../api/postCache';
import { SQUARE_ROUTES } from '../../utils/routes/square';

const postChange = {
  route: SQUARE_ROUTES.post,
  invalidatedKeys: [COMMENTS_KEY],
};

export const SQUARE_NOTIFICATION_TYPES = {
  post_commented: { ...postChange, icon: 'comment-outline', tone: 'primary' },
  post_liked: { ...postChange, icon: 'heart-outline', tone: 'error' },
  question_answered: {
    ...postChange,
    icon: 'comment-check-outline',
    tone: 'success',
  },
};
