import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, RemoteImage, Row, Text } from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { PostTypeTag } from './PostTypeTag';

/** A compact card that opens `post`, for a profile or a room. */
export function PostPreview({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, body, images, likeCount, commentCount, createdAt } = post;
  return (
    <Card
      onPress={() => navigation.navigate(SQUARE_ROUTES.post, { postId: id })}
    >
      <Row gap={12} align="flex-start">
        <Column flex={1} gap={8}>
          <Text numberOfLines={3}>{body || t('posts.profile.photoOnly')}</Text>
          <Row canWrap>
            <PostTypeTag type={type} />
            <Text variant="secondary">
              {joinDetails(
                formatElapsedTime(createdAt),
                likeCount > 0 && t('posts.likeCount', { count: likeCount }),
                commentCount > 0 &&
                  t('posts.commentCount', {
                    count: commentCount,
                    context: type,
                  }),
              )}
            </Text>
          </Row>
        </Column>
        {images.length > 0 ? (
          <RemoteImage
            url={images[0]}
            variant="avatar"
            style={styles.thumbnail}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: 8 },
});
