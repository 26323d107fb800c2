import { useTranslation } from 'react-i18next';
import {
  Hero,
  IconButton,
  ListGroup,
  ListRow,
  MemberRow,
  Text,
  TextCard,
  useCopyText,
} from '../../../components';
import { DateTile } from '../../../components/content/DateTile';
import { formatWeekdayDate } from '../../../utils/dates';
import { ContentCover } from '../ContentCover';
import { EventTags } from './EventTags';
import { formatEventHours } from './eventTimes';

function CopyButton({ label, text }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  function handleCopy() {
    copyText(text, t('events.copied'));
  }

  return <IconButton icon="content-copy" label={label} onPress={handleCopy} />;
}

function EventHeading({ event: { title, coverUrl, startsAt } }) {
  if (coverUrl) {
    return (
      <>
        <ContentCover url={coverUrl} />
        <Text variant="title" role="heading">
          {title}
        </Text>
      </>
    );
  }
  return (
    <Hero>
      <DateTile time={startsAt} />
      <Text variant="title" color="onHero" role="heading">
        {title}
      </Text>
    </Hero>
  );
}

export function EventDetails({ event }) {
  const { t } = useTranslation();
  const { location: venue, onlineUrl } = event;
  return (
    <>
      <EventHeading event={event} />
      <EventTags event={event} />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatWeekdayDate(event.startsAt)}
          subtitle={formatEventHours(event)}
        />
        {venue ? (
          <ListRow
            icon="map-marker-outline"
            title={t('events.inPerson')}
            subtitle={venue}
            trailing={<CopyButton label={t('events.copyVenue')} text={venue} />}
          />
        ) : null}
        {event.isOnline ? (
          <ListRow
            icon="video-outline"
            title={t('events.online')}
            subtitle={onlineUrl ?? t('events.linkHidden')}
            trailing={
              onlineUrl ? (
                <CopyButton label={t('events.copyLink')} text={onlineUrl} />
              ) : null
            }
          />
        ) : null}
        <MemberRow member={event.author} subtitle={t('events.host')} />
      </ListGroup>
      <TextCard title={t('events.about')} text={event.body} />
    </>
  );
}
