import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../assets/theme';
import { Avatar, Column, Row, Text, Touchable } from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';

/** Wraps between `details`, so that one is truncated only if it is longer than a line. */
function DetailList({ details }) {
  return (
    <Row gap={4} rowGap={0} canWrap>
      {details.map((detail, index) => (
        <Text key={index} variant="secondary" numberOfLines={1}>
          {index < details.length - 1 ? `${detail} ·` : detail}
        </Text>
      ))}
    </Row>
  );
}

/** The author and age of `item`, a post or a comment. It opens the author's profile. `tag` follows the name. */
export function AuthorLink({ item, avatarSize, tag }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, createdAt, isEdited } = item;
  const details = [
    author.headline,
    getCountryName(author.country),
    formatElapsedTime(createdAt),
    isEdited && t('posts.edited'),
  ].filter(Boolean);

  const content = (
    <>
      <Avatar name={author.name} url={author.avatarUrl} size={avatarSize} />
      <Column flex={1}>
        <Row justify="space-between">
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.name}
          </Text>
          {tag}
        </Row>
        <DetailList details={details} />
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
    alignItems: 'flex-start',
    gap: 12,
    minHeight: TOUCH_TARGET,
  },
});
