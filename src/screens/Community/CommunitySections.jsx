import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Tag } from '../../components';
import { SeeAllButton } from '../../components/controls/SeeAllButton';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { CONTENT_ROUTES } from '../../utils/routes/content';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { BusinessRow } from '../Businesses/BusinessRow';
import { ArticleCard } from '../Content/Articles/ArticleCard';
import { EventCard } from '../Content/Events/EventCard';
import { PodcastCard } from '../Content/Podcasts/PodcastCard';
import { PitchCard } from '../IdeaBox/PitchCard';
import { ProgrammeCard } from '../Programmes/ProgrammeCard';
import { RoomIcon } from '../Rooms/RoomIcon';
import { ContributionPrompts } from './ContributionPrompts';
import { MentorCarousel } from './MentorCarousel';

/** A Section that links to the full list at `route`. It renders nothing without `items`. */
function PreviewSection({ title, items, route, params, children }) {
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }
  const action = (
    <SeeAllButton
      sectionTitle={title}
      onPress={() => navigation.navigate(route, params)}
    />
  );
  return (
    <Section title={title} action={action}>
      {children}
    </Section>
  );
}

function RoomPreviewRow({ room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadTag = (
    <Tag
      tone="primary"
      label={t('community.unreadCount', { count: room.unreadCount })}
    />
  );
  return (
    <ListRow
      leading={<RoomIcon icon={room.icon} />}
      title={room.name}
      subtitle={room.topic}
      trailing={room.unreadCount > 0 ? unreadTag : null}
      onPress={() => navigation.navigate(ROOM_ROUTES.room, { roomId: room.id })}
    />
  );
}

export const CommunitySections = memo(function CommunitySections({ overview }) {
  const { t } = useTranslation();
  return (
    <>
      <PreviewSection
        title={t('community.sections.mentors')}
        items={overview.mentors}
        route={MENTOR_ROUTES.list}
        params={{ beginnerFriendly: true }}
      >
        <MentorCarousel mentors={overview.mentors} />
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.pitches')}
        items={overview.pitches}
        route={PITCH_ROUTES.ideaBox}
        params={{ view: 'nearGoal' }}
      >
        {overview.pitches.map(pitch => (
          <PitchCard key={pitch.id} pitch={pitch} />
        ))}
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.events')}
        items={overview.events}
        route={CONTENT_ROUTES.events}
      >
        {overview.events.map(event => (
          <EventCard key={event.id} event={event} isCompact />
        ))}
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.rooms')}
        items={overview.rooms}
        route={ROOM_ROUTES.list}
      >
        <ListGroup>
          {overview.rooms.map(room => (
            <RoomPreviewRow key={room.id} room={room} />
          ))}
        </ListGroup>
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.programmes')}
        items={overview.programmes}
        route={PROGRAMME_ROUTES.list}
      >
        {overview.programmes.map(programme => (
          <ProgrammeCard key={programme.id} programme={programme} />
        ))}
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.podcasts')}
        items={overview.podcasts}
        route={CONTENT_ROUTES.podcasts}
      >
        {overview.podcasts.map(episode => (
          <PodcastCard key={episode.id} episode={episode} />
        ))}
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.articles')}
        items={overview.articles}
        route={CONTENT_ROUTES.articles}
      >
        {overview.articles.map(article => (
          <ArticleCard key={article.id} article={article} />
        ))}
      </PreviewSection>
      <PreviewSection
        title={t('community.sections.businesses')}
        items={overview.businesses}
        route={BUSINESS_ROUTES.directory}
      >
        <ListGroup>
          {overview.businesses.map(business => (
            <BusinessRow key={business.id} business={business} />
          ))}
        </ListGroup>
      </PreviewSection>
      <ContributionPrompts overview={overview} />
    </>
  );
});
