import { getEventStatus } from '@dandali/common/content.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  RemoteImage,
  Row,
  Text,
} from '../../../components';
import { DateTile } from '../../../components/content/DateTile';
import { joinDetails } from '../../../utils/format';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { EventTags } from './EventTags';
import { formatEventStart } from './eventTimes';

function DetailLine({ icon, text }) {
  return (
    <Row gap={6}>
      <Icon name={icon} size={15} />
      <Text variant="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

/** `isCompact` omits the cover. */
export function EventCard({ event, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEnded = getEventStatus(event, new Date()) === 'ended';
  return (
    <Card
      gap={0}
      padding={0}
      onPress={() =>
        navigation.navigate(CONTENT_ROUTES.event, { contentId: event.id })
      }
    >
      {event.coverUrl && !isCompact ? (
        <RemoteImage url={event.coverUrl} variant="feed" style={styles.cover} />
      ) : null}
      <Row gap={12} align="flex-start" style={styles.details}>
        <DateTile
          time={event.startsAt}
          tone={hasEnded ? 'neutral' : 'primary'}
        />
        <Column flex={1} gap={10}>
          <Column gap={3}>
            <Text variant="heading" numberOfLines={2}>
              {event.title}
            </Text>
            <DetailLine icon="clock-outline" text={formatEventStart(event)} />
            <DetailLine
              icon={event.location ? 'map-marker-outline' : 'video-outline'}
              text={joinDetails(
                event.isOnline && t('events.online'),
                event.location,
              )}
            />
          </Column>
          <EventTags event={event} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.4 },
  details: { padding: 14 },
});
