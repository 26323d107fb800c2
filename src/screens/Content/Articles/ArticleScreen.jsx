import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Icon,
  MemberRow,
  Row,
  Section,
  Text,
} from '../../../components';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentCover } from '../ContentCover';
import { ContentDetailScreen } from '../ContentDetailScreen';
import { ContentHeaderActions } from '../ContentHeaderActions';
import { ArticleBody } from './ArticleBody';
import { describeArticle } from './ArticleCard';
import { ARTICLE_TITLE_STYLE } from './articleStyles';

function ArticleReader({ article }) {
  const { t } = useTranslation();
  const { author } = article;
  return (
    <>
      <ContentCover url={article.coverUrl} />
      <Column gap={16} style={styles.textColumn}>
        <Text
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={ARTICLE_TITLE_STYLE}
        >
          {article.title}
        </Text>
        <Row gap={10}>
          <Avatar name={author.name} url={author.avatarUrl} />
          <Column flex={1}>
            <Text variant="bodyStrong">{author.name}</Text>
            <Text variant="secondary">{describeArticle(t, article)}</Text>
          </Column>
        </Row>
        <ArticleBody html={article.body} />
      </Column>
      <Row justify="center">
        <Icon name="rhombus" size={8} color="outline" />
        <Icon name="rhombus" size={14} color="coin" />
        <Icon name="rhombus" size={8} color="outline" />
      </Row>
      <Section title={t('articles.writtenBy')}>
        <Card padding={0}>
          <MemberRow member={author} avatarSize={48} />
        </Card>
      </Section>
    </>
  );
}

export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ContentDetailScreen
      contentId={route.params.contentId}
      renderHeaderActions={article => (
        <ContentHeaderActions
          content={article}
          editorRoute={CONTENT_ROUTES.articleEditor}
          shareMessage={t('articles.shareMessage', {
            title: article.title,
            name: article.author.name,
          })}
          deleteConfirmation={{
            title: t('articles.deleteTitle'),
            message: t('content.deleteMessage'),
          }}
        />
      )}
      renderContent={article => <ArticleReader article={article} />}
    />
  );
}

const styles = StyleSheet.create({
  textColumn: { paddingTop: 6, paddingHorizontal: 4 },
});
