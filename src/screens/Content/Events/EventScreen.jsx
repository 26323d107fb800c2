import { getEventStatus } from '@dandali/common/content.js';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components';
import { formatWeekdayDate } from '../../../utils/dates';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentDetailScreen } from '../ContentDetailScreen';
import { ContentHeaderActions } from '../ContentHeaderActions';
import { EventActions } from './EventActions';
import { EventDetails } from './EventDetails';

function EventHeaderActions({ event }) {
  const { t } = useTranslation();
  const count = event.attendeeCount;
  const notifiesAttendees =
    count > 0 && getEventStatus(event, new Date()) !== 'ended';
  return (
    <ContentHeaderActions
      content={event}
      editorRoute={CONTENT_ROUTES.eventEditor}
      shareMessage={t('events.shareMessage', {
        title: event.title,
        date: formatWeekdayDate(event.startsAt),
      })}
      deleteConfirmation={{
        title: t('events.deleteTitle'),
        message: notifiesAttendees
          ? t('events.deleteMessage', { count })
          : t('content.deleteMessage'),
      }}
    />
  );
}

export function EventScreen({ route }) {
  return (
    <ContentDetailScreen
      contentId={route.params.contentId}
      renderHeaderActions={event => <EventHeaderActions event={event} />}
      renderContent={event => <EventDetails event={event} />}
      renderFooter={event => (
        <ActionBar>
          <EventActions event={event} />
        </ActionBar>
      )}
    />
  );
}
