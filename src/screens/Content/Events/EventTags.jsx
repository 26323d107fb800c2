import { getEventStatus } from '@dandali/common/content.js';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../../api/context';
import { Tag, TagList } from '../../../components';

/** The status of `event`, the viewer's part in it, and its attendee count. */
export function EventTags({ event }) {
  const { t } = useTranslation();
  const isHost = useUserId() === event.author.id;
  const status = getEventStatus(event, new Date());
  const hasEnded = status === 'ended';
  const count = event.attendeeCount;
  return (
    <TagList>
      {status === 'ongoing' ? (
        <Tag tone="error" icon="access-point" label={t('events.ongoing')} />
      ) : null}
      {hasEnded ? <Tag label={t('events.ended')} /> : null}
      {isHost ? <Tag tone="primary" label={t('events.ownEvent')} /> : null}
      {event.isGoing && !hasEnded ? (
        <Tag tone="success" icon="check" label={t('events.youAreGoing')} />
      ) : null}
      <Tag
        icon="account-multiple-outline"
        label={
          hasEnded
            ? t('events.pastAttendeeCount', { count })
            : t('events.attendeeCount', { count })
        }
      />
    </TagList>
  );
}
