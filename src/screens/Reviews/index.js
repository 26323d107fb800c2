import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { ReplyEditorScreen } from './ReplyEditorScreen';
import { ReviewEditorScreen } from './ReviewEditorScreen';
import { ReviewScreen } from './ReviewScreen';
import { ReviewsScreen } from './ReviewsScreen';
import { TrackRecordScreen } from './TrackRecordScreen';

export const REVIEW_SCREENS = {
  [REVIEW_ROUTES.list]: () => ReviewsScreen,
  [REVIEW_ROUTES.detail]: () => ReviewScreen,
  [REVIEW_ROUTES.editor]: () => ReviewEditorScreen,
  [REVIEW_ROUTES.replyEditor]: () => ReplyEditorScreen,
  [REVIEW_ROUTES.trackRecord]: () => TrackRecordScreen,
};
