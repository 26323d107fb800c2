import { useTranslation } from 'react-i18next';
import { ListGroup, RouteRow, Section } from '../../components';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

export function ActivitySection({ unreadEnquiryReplyCount }) {
  const { t } = useTranslation();
  return (
    <Section title={t('me.activity.title')}>
      <ListGroup>
        <RouteRow
          icon="check-decagram-outline"
          title={t('trackRecord.title')}
          route={REVIEW_ROUTES.trackRecord}
        />
        <RouteRow
          icon="medal-outline"
          title={t('assessments.title')}
          route={ASSESSMENT_ROUTES.list}
        />
        <RouteRow
          icon="post-outline"
          title={t('me.activity.posts')}
          route={SQUARE_ROUTES.memberPosts}
        />
        <RouteRow
          icon="message-question-outline"
          title={t('enquiries.sentTitle')}
          count={unreadEnquiryReplyCount}
          countKey="me.counts.unread"
          route={BUSINESS_ROUTES.sentEnquiries}
        />
        <RouteRow
          icon="hand-heart-outline"
          title={t('backings.title')}
          route={PITCH_ROUTES.myBackings}
        />
        <RouteRow
          icon="wallet-outline"
          title={t('me.activity.wallet')}
          route={WALLET_ROUTES.wallet}
        />
      </ListGroup>
    </Section>
  );
}
