export const CONTENT_ROUTES = {
  articles: 'Articles',
  article: 'Article', // { contentId }
  articleEditor: 'ArticleEditor', // { contentId? }
  podcasts: 'Podcasts',
  podcast: 'Podcast', // { contentId }
  podcastEditor: 'PodcastEditor', // { contentId? }
  events: 'Events',
  event: 'Event', // { contentId }
  eventEditor: 'EventEditor', // { contentId? }
  attendees: 'EventAttendees', // { contentId }
};
