import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  ListGroup,
  ListRow,
  MemberRow,
  showToast,
  Text,
} from '../../../components';
import { useDeviceAdapters } from '../../../providers/DeviceProvider';
import { formatWeekdayDate } from '../../../utils/dates';
import { ContentCover } from '../ContentCover';
import { DescriptionCard } from '../DescriptionCard';
import { EventTags } from './EventTags';
import { formatEventHours } from './eventTimes';

function CopyButton({ label, text }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();

  function handleCopy() {
    sharing.copyText(text);
    showToast(t('events.copied'));
  }

  return <IconButton icon="content-copy" label={label} onPress={handleCopy} />;
}

export function EventDetails({ event }) {
  const { t } = useTranslation();
  const { location: venue, onlineUrl } = event;
  return (
    <>
      <ContentCover url={event.coverUrl} />
      <Column gap={8}>
        <Text variant="title" role="heading">
          {event.title}
        </Text>
        <EventTags event={event} />
      </Column>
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
      <DescriptionCard title={t('events.about')} text={event.body} />
    </>
  );
}
