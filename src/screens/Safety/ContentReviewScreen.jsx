import { useTranslation } from 'react-i18next';
import { useContentReview } from '../../api/safety';
import {
  Card,
  DetailScreen,
  Header,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  Section,
  Skeleton,
  Text,
} from '../../components';
import { DisputeStatement } from '../../components/money/DisputeStatement';
import { ImageTiles } from '../../components/safety/ImageTiles';
import {
  AuthoredCardPlaceholder,
  TextCardPlaceholder,
} from '../../components/states/Placeholders';
import { AUTH_ROUTES } from '../../utils/routes/auth';
import { ArticleBody } from '../Content/Articles/ArticleBody';

const VISIBLE_OUTCOME = {
  name: 'visible',
  icon: 'check-circle-outline',
  tone: 'success',
};
const OUTCOMES_BY_STATUS = {
  visible: VISIBLE_OUTCOME,
  approved: VISIBLE_OUTCOME,
  hidden: { name: 'hidden', icon: 'eye-off-outline', tone: 'warning' },
  removed: { name: 'removed', icon: 'close-circle-outline', tone: 'error' },
};

/** Shows an author which of their items was reported and its moderation status. */
export function ContentReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useContentReview(route.params);

  function renderContent({
    title,
    text,
    html,
    images,
    note,
    moderationStatus,
  }) {
    const { name, icon, tone } = OUTCOMES_BY_STATUS[moderationStatus];
    return (
      <>
        <Card>
          <Row gap={12}>
            <IconCircle name={icon} tone={tone} size={48} />
            <Text variant="header" role="heading">
              {t(`safety.review.${name}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">
            {t(`safety.review.${name}.message`)}
          </Text>
          {note ? (
            <DisputeStatement label={t('moderation.reason')} text={note} />
          ) : null}
        </Card>
        {title || text || images.length > 0 ? (
          <Section title={t('safety.review.content')}>
            <Card gap={8}>
              {title ? <Text variant="header">{title}</Text> : null}
              {html ? <ArticleBody html={html} /> : null}
              {text && !html ? <Text selectable>{text}</Text> : null}
              <ImageTiles urls={images} />
            </Card>
          </Section>
        ) : null}
        <ListGroup>
          <ListRow
            icon="file-document-outline"
            title={t('safety.review.terms')}
            onPress={() =>
              navigation.navigate(AUTH_ROUTES.legal, { documentName: 'terms' })
            }
          />
        </ListGroup>
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('safety.review.title')} />}
      skeleton={
        <Skeleton>
          <AuthoredCardPlaceholder />
          <TextCardPlaceholder />
        </Skeleton>
      }
      renderContent={renderContent}
    />
  );
}
