import {
  ROOM_ICONS,
  ROOM_TOPIC_LENGTH,
  roomSchema,
} from '@dandali/common/rooms.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRoom, useSaveRoom } from '../../api/rooms';
import { RADIUS } from '../../assets/theme';
import {
  Card,
  EditorLoader,
  FieldFrame,
  FormPreview,
  FormScreen,
  Row,
  TextField,
  Touchable,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { RoomIcon } from './RoomIcon';
import { RoomSummary } from './RoomSummary';

const NEW_ROOM = { name: '', topic: '', icon: 'chat', memberCount: 0 };

function IconField({ name, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ name });
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} gap={0} canWrap>
        {ROOM_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`rooms.icons.${icon}`)}
            aria-checked={icon === field.value}
            onPress={() => field.onChange(icon)}
            style={[
              styles.option,
              {
                borderColor:
                  icon === field.value ? colors.primary : colors.transparent,
              },
            ]}
          >
            <RoomIcon icon={icon} size={42} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

function RoomPreview({ memberCount }) {
  const { t } = useTranslation();
  const { name, topic, icon } = useWatch();
  const room = {
    name: name || t('rooms.editor.name'),
    topic,
    icon,
    memberCount,
  };
  return (
    <FormPreview>
      <Card padding={0}>
        <RoomSummary room={room} />
      </Card>
    </FormPreview>
  );
}

function RoomEditor({ title, room }) {
  const { t } = useTranslation();
  const { id, name, topic, icon } = room;
  const saveRoom = useSaveRoom(id);
  const form = useApiForm({
    schema: roomSchema,
    defaultValues: { name, topic, icon },
    onSubmit: saveRoom.mutateAsync,
    onSuccess: useCloseWithToast(
      id ? t('common.changesSaved') : t('rooms.editor.added'),
    ),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={t('common.save')}>
      <RoomPreview memberCount={room.memberCount} />
      <Card gap={16}>
        <TextField
          name="name"
          label={t('rooms.editor.name')}
          autoCapitalize="words"
          nextField="topic"
        />
        <TextField
          name="topic"
          label={t('rooms.editor.topic')}
          hint={t('rooms.editor.topicHint')}
          length={ROOM_TOPIC_LENGTH}
          multiline
        />
        <IconField name="icon" label={t('rooms.editor.icon')} />
      </Card>
    </FormScreen>
  );
}

export function RoomEditorScreen({ route }) {
  const { t } = useTranslation();
  const roomId = route.params?.roomId;
  const query = useRoom(roomId);
  if (!roomId) {
    return <RoomEditor title={t('rooms.editor.addTitle')} room={NEW_ROOM} />;
  }
  const title = t('rooms.editor.editTitle');
  return (
    <EditorLoader
      query={query}
      title={title}
      renderEditor={room => <RoomEditor title={title} room={room} />}
    />
  );
}

const styles = StyleSheet.create({
  option: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
});
