import { useTranslation } from 'react-i18next';
import { useJoinRoom } from '../../api/rooms';
import {
  ActionBar,
  Button,
  Column,
  DetailScreen,
  Header,
  Hero,
  ListGroup,
  ListRow,
  RowListSkeleton,
  Section,
  showErrorToast,
  SkeletonBlock,
  Text,
} from '../../components';
import { RoomIcon } from './RoomIcon';

export function RoomOverview({ room }) {
  const { t } = useTranslation();
  return (
    <>
      <Hero>
        <Column gap={10} align="center">
          <RoomIcon icon={room.icon} size={68} />
          <Column align="center">
            <Text variant="title" color="onHero" role="heading" isCentered>
              {room.name}
            </Text>
            <Text variant="secondary" color="onHero">
              {t('rooms.memberCount', { count: room.memberCount })}
            </Text>
          </Column>
          <Text color="onHero" isCentered>
            {room.topic}
          </Text>
        </Column>
      </Hero>
      <Section title={t('rooms.rules.title')}>
        <ListGroup>
          <ListRow
            icon="hand-heart-outline"
            title={t('rooms.rules.kindness.title')}
            subtitle={t('rooms.rules.kindness.text')}
          />
          <ListRow
            icon="eye-outline"
            title={t('rooms.rules.privacy.title')}
            subtitle={t('rooms.rules.privacy.text')}
          />
          <ListRow
            icon="shield-check-outline"
            title={t('rooms.rules.scams.title')}
            subtitle={t('rooms.rules.scams.text')}
          />
        </ListGroup>
      </Section>
    </>
  );
}

/** What a member sees of a room before joining it. */
export function RoomPreviewScreen({ query }) {
  const { t } = useTranslation();
  const joinRoom = useJoinRoom();

  function renderFooter(room) {
    return (
      <ActionBar>
        <Button
          label={t('rooms.join')}
          requiresNetwork
          isLoading={joinRoom.isPending}
          onPress={() => joinRoom.mutate(room.id, { onError: showErrorToast })}
        />
      </ActionBar>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('rooms.room')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={200} />
        </RowListSkeleton>
      }
      renderContent={room => <RoomOverview room={room} />}
      renderFooter={renderFooter}
    />
  );
}
