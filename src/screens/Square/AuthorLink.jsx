import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../assets/theme';
import {
  Avatar,
  Column,
  describeMember,
  Row,
  Text,
  Touchable,
} from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';

/** The author and age of `item`, a post or a comment. It opens the author's profile. */
export function AuthorLink({ item, avatarSize }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, createdAt, isEdited } = item;
  const description = describeMember(author);

  const content = (
    <>
      <Avatar name={author.name} url={author.avatarUrl} size={avatarSize} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {author.name}
        </Text>
        <Row gap={0} style={styles.details}>
          <Text variant="secondary" numberOfLines={1}>
            {description}
          </Text>
          <Text variant="secondary" style={styles.time}>
            {description ? ' · ' : ''}
            {joinDetails(
              formatElapsedTime(createdAt),
              isEdited && t('posts.edited'),
            )}
          </Text>
        </Row>
      </Column>
    </>
  );
  if (author.isDeleted) {
    return <Row style={styles.link}>{content}</Row>;
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ACCOUNT_ROUTES.profile, { userId: author.id })
      }
      style={styles.link}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingRight: 4,
  },
  details: { overflow: 'hidden' },
  time: { flexShrink: 0 },
});
