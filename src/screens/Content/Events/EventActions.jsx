import {
  getEventReminderTime,
  getEventStatus,
} from '@dandali/common/content.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetRsvp } from '../../../api/content';
import { useUserId } from '../../../api/context';
import {
  Button,
  Column,
  Icon,
  Notice,
  Row,
  showErrorToast,
  showToast,
  Text,
  useConfirm,
  usePermissionRequest,
} from '../../../components';
import { openLink } from '../../../components/content/LinkedText';
import { CONTENT_ROUTES } from '../../../utils/routes/content';

function JoinButton({ event }) {
  const { t } = useTranslation();
  const status = getEventStatus(event, new Date());
  if (!event.onlineUrl || status === 'ended') {
    return null;
  }
  return (
    <Button
      variant={status === 'ongoing' ? 'primary' : 'tonal'}
      icon="video-outline"
      label={t('events.join')}
      requiresNetwork
      onPress={() => openLink(event.onlineUrl)}
    />
  );
}

function HostActions({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <JoinButton event={event} />
      <Button
        label={t('events.viewAttendees')}
        onPress={() =>
          navigation.navigate(CONTENT_ROUTES.attendees, { contentId: event.id })
        }
      />
    </>
  );
}

function GuestActions({ event }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const requestPermission = usePermissionRequest();
  const setRsvp = useSetRsvp(event.id);

  async function handleRsvpAdded() {
    const hasReminder =
      getEventReminderTime(event) > new Date() &&
      (await requestPermission('notifications'));
    showToast(
      hasReminder ? t('events.rsvp.addedWithReminder') : t('events.rsvp.added'),
    );
  }

  async function handleCancelRsvp() {
    const isConfirmed = await requestConfirmation({
      title: t('events.rsvp.cancelTitle'),
      message: t('events.rsvp.cancelMessage'),
      confirmLabel: t('events.rsvp.cancel'),
      cancelLabel: t('events.rsvp.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setRsvp.mutate(false, { onError: showErrorToast });
    }
  }

  if (!event.isGoing) {
    return (
      <Button
        label={t('events.rsvp.add')}
        requiresNetwork
        isLoading={setRsvp.isPending}
        onPress={() =>
          setRsvp.mutate(true, {
            onSuccess: handleRsvpAdded,
            onError: showErrorToast,
          })
        }
      />
    );
  }
  return (
    <>
      <Row>
        <Icon name="check-circle" size={24} color="success" />
        <Column flex={1}>
          <Text variant="heading">{t('events.rsvp.onGuestList')}</Text>
        </Column>
        <Button
          variant="text"
          isCompact
          label={t('events.rsvp.cannotGo')}
          requiresNetwork
          isLoading={setRsvp.isPending}
          onPress={handleCancelRsvp}
        />
      </Row>
      <JoinButton event={event} />
    </>
  );
}

export function EventActions({ event }) {
  const { t } = useTranslation();
  if (useUserId() === event.author.id) {
    return <HostActions event={event} />;
  }
  if (getEventStatus(event, new Date()) === 'ended') {
    return (
      <Notice
        tone="neutral"
        icon="calendar-check-outline"
        message={t('errors.EVENT_ENDED')}
      />
    );
  }
  return <GuestActions event={event} />;
}
