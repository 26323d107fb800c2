import { getEventStatus } from '@dandali/common/content.js';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../../../assets/theme';
import {
  Card,
  Column,
  Icon,
  RemoteImage,
  Row,
  Text,
} from '../../../components';
import { useTheme } from '../../../providers/ThemeProvider';
import { joinDetails } from '../../../utils/format';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { EventTags } from './EventTags';
import { formatEventStart } from './eventTimes';

function DateTile({ event }) {
  const { colors } = useTheme();
  const hasEnded = getEventStatus(event, new Date()) === 'ended';
  const { foreground, background } = hasEnded ? TONES.neutral : TONES.primary;
  const date = dayjs(event.startsAt);
  return (
    <Column
      aria-hidden
      align="center"
      style={[styles.dateTile, { backgroundColor: colors[background] }]}
    >
      <Text variant="tag" color={foreground} allowFontScaling={false}>
        {date.format('MMM').toUpperCase()}
      </Text>
      <Text variant="title" color={foreground} allowFontScaling={false}>
        {date.format('D')}
      </Text>
    </Column>
  );
}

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
        <DateTile event={event} />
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
  dateTile: {
    width: 52,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: RADIUS.card,
  },
});
