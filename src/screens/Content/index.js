import { CONTENT_ROUTES } from '../../utils/routes/content';
import { ArticleEditorScreen } from './Articles/ArticleEditorScreen';
import { ArticleScreen } from './Articles/ArticleScreen';
import { ArticlesScreen } from './Articles/ArticlesScreen';
import { AttendeesScreen } from './Events/AttendeesScreen';
import { EventEditorScreen } from './Events/EventEditorScreen';
import { EventScreen } from './Events/EventScreen';
import { EventsScreen } from './Events/EventsScreen';
import { PodcastEditorScreen } from './Podcasts/PodcastEditorScreen';
import { PodcastScreen } from './Podcasts/PodcastScreen';
import { PodcastsScreen } from './Podcasts/PodcastsScreen';

export const CONTENT_SCREENS = {
  [CONTENT_ROUTES.articles]: () => ArticlesScreen,
  [CONTENT_ROUTES.article]: () => ArticleScreen,
  [CONTENT_ROUTES.articleEditor]: () => ArticleEditorScreen,
  [CONTENT_ROUTES.podcasts]: () => PodcastsScreen,
  [CONTENT_ROUTES.podcast]: () => PodcastScreen,
  [CONTENT_ROUTES.podcastEditor]: () => PodcastEditorScreen,
  [CONTENT_ROUTES.events]: () => EventsScreen,
  [CONTENT_ROUTES.event]: () => EventScreen,
  [CONTENT_ROUTES.eventEditor]: () => EventEditorScreen,
  [CONTENT_ROUTES.attendees]: () => AttendeesScreen,
};
