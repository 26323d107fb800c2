import { SQUARE_ROUTES } from '../../utils/routes/square';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { ComposerScreen } from './ComposerScreen';
import { MemberPostsScreen } from './MemberPostsScreen';
import { PostEditorScreen } from './PostEditorScreen';
import { PostScreen } from './PostScreen';
import { SquareScreen } from './SquareScreen';

export const SQUARE_TAB = {
  name: TAB_ROUTES.square,
  titleKey: 'tabs.square',
  icon: 'home-variant-outline',
  selectedIcon: 'home-variant',
  getComponent: () => SquareScreen,
};

export const SQUARE_SCREENS = {
  [SQUARE_ROUTES.post]: () => PostScreen,
  [SQUARE_ROUTES.composer]: () => ComposerScreen,
  [SQUARE_ROUTES.postEditor]: () => PostEditorScreen,
  [SQUARE_ROUTES.memberPosts]: () => MemberPostsScreen,
};
