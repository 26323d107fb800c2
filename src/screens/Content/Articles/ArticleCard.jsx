import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../assets/theme';
import {
  Avatar,
  Card,
  Column,
  RemoteImage,
  Row,
  Text,
} from '../../../components';
import { formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { CONTENT_ROUTES } from '../../../utils/routes/content';

/** "3 Jan · 4 min read" */
export function describeArticle(t, { createdAt, readingMinutes }) {
  return joinDetails(
    formatDay(createdAt),
    t('articles.readingTime', { minutes: readingMinutes }),
  );
}

/** `isFeatured` shows the cover at full width instead of as a thumbnail. */
export function ArticleCard({ article, isFeatured }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, coverUrl } = article;
  return (
    <Card
      gap={0}
      padding={0}
      onPress={() =>
        navigation.navigate(CONTENT_ROUTES.article, { contentId: article.id })
      }
    >
      {coverUrl && isFeatured ? (
        <RemoteImage url={coverUrl} variant="feed" style={styles.cover} />
      ) : null}
      <Column gap={12} style={styles.details}>
        <Row gap={12} align="flex-start">
          <Column flex={1} gap={4}>
            <Text variant={isFeatured ? 'header' : 'heading'} numberOfLines={3}>
              {article.title}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {article.excerpt}
            </Text>
          </Column>
          {coverUrl && !isFeatured ? (
            <RemoteImage
              url={coverUrl}
              variant="avatar"
              style={styles.thumbnail}
            />
          ) : null}
        </Row>
        <Row>
          <Avatar name={author.name} url={author.avatarUrl} size={24} />
          <Row flex={1} rowGap={0} justify="space-between" canWrap>
            <Text variant="secondaryStrong" numberOfLines={1}>
              {author.name}
            </Text>
            <Text variant="secondary">{describeArticle(t, article)}</Text>
          </Row>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2 },
  details: { padding: 14 },
  thumbnail: { width: 80, height: 80, borderRadius: RADIUS.card },
});
