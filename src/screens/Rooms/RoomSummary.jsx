import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../components';
import { RoomIcon } from './RoomIcon';

/** A room as it is listed to a member who has not joined it. */
export function RoomSummary({ room }) {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.row}>
      <RoomIcon icon={room.icon} />
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {room.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('rooms.memberCount', { count: room.memberCount })}
        </Text>
        {room.topic ? <Text variant="secondary">{room.topic}</Text> : null}
      </Column>
      <Icon name="chevron-right" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
