import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { ListGroup, RouteRow, Section } from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { FINANCE_ROUTES } from '../../utils/routes/finance';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ORDER_ROUTES, SHOP_ROUTES } from '../../utils/routes/shop';

/** A moderation status that hides the page takes precedence over the member's own setting, `ownStatusKey`. */
function getPageStatusKey(moderationStatus, ownStatusKey) {
  return ['hidden', 'removed'].includes(moderationStatus)
    ? `me.moderationStatuses.${moderationStatus}`
    : ownStatusKey;
}

function SellerSection({ summary, deliveredOrderCount }) {
  const { t } = useTranslation();
  const { latestEnquiryAt } = summary;
  const statusKey = getPageStatusKey(
    summary.moderationStatus,
    summary.isPublished ? 'me.seller.published' : 'me.seller.draft',
  );
  return (
    <Section title={t('businesses.myBusiness')}>
      <ListGroup>
        <RouteRow
          icon="storefront-outline"
          title={summary.businessName || t('me.seller.unnamed')}
          subtitle={t(statusKey)}
          route={BUSINESS_ROUTES.myBusiness}
        />
        <RouteRow
          icon="inbox-outline"
          title={t('enquiries.inboxTitle')}
          subtitle={
            latestEnquiryAt
              ? t('me.seller.latestEnquiry', {
                  time: formatElapsedTime(latestEnquiryAt),
                })
              : t('me.seller.noEnquiries')
          }
          count={summary.openEnquiryCount}
          countKey="me.counts.open"
          route={BUSINESS_ROUTES.enquiriesInbox}
        />
        <RouteRow
          icon="truck-outline"
          title={t('orders.sellerTitle')}
          subtitle={t('me.seller.deliveredCount', {
            count: deliveredOrderCount,
          })}
          count={summary.unshippedOrderCount}
          countKey="me.counts.toShip"
          route={ORDER_ROUTES.sellerOrders}
        />
        <RouteRow
          icon="tag-multiple-outline"
          title={t('selling.myListings')}
          subtitle={t('me.seller.listingCount', {
            count: summary.activeListingCount,
          })}
          route={SHOP_ROUTES.myListings}
        />
      </ListGroup>
    </Section>
  );
}

function EmployerSection({ summary }) {
  const { t } = useTranslation();
  return (
    <Section title={t('me.employer.title')}>
      <ListGroup>
        <RouteRow
          icon="briefcase-outline"
          title={t('hiring.myRoles')}
          subtitle={t('me.employer.openJobCount', {
            count: summary.openJobCount,
          })}
          count={summary.newApplicantCount}
          countKey="me.counts.toReview"
          route={HIRING_ROUTES.myRoles}
        />
        <RouteRow
          icon="account-search-outline"
          title={t('talent.title')}
          subtitle={t('me.employer.talentHint')}
          route={HIRING_ROUTES.talentSearch}
        />
      </ListGroup>
    </Section>
  );
}

function MentorSection({ summary, sessionCount }) {
  const { t } = useTranslation();
  const mentorId = useUserId();
  const { upcomingSessionCount } = summary;
  const statusKey = getPageStatusKey(
    summary.moderationStatus,
    summary.isBookable ? 'me.mentor.bookable' : 'me.mentor.notBookable',
  );
  return (
    <Section title={t('me.mentor.title')}>
      <ListGroup>
        <RouteRow
          icon="account-star-outline"
          title={t('me.mentor.page')}
          subtitle={joinDetails(
            t('me.mentor.sessionCount', { count: sessionCount }),
            upcomingSessionCount > 0 &&
              t('me.mentor.upcomingCount', { count: upcomingSessionCount }),
          )}
          route={MENTOR_ROUTES.detail}
          params={{ mentorId }}
        />
        <RouteRow
          icon="calendar-clock-outline"
          title={t('me.mentor.setup')}
          subtitle={t(statusKey)}
          route={MENTOR_ROUTES.setup}
        />
      </ListGroup>
    </Section>
  );
}

function FounderSection({ summary: { openPitchCount, draftCount } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('me.founder.title')}>
      <ListGroup>
        <RouteRow
          icon="lightbulb-on-outline"
          title={t('pitches.myPitches')}
          subtitle={t('me.founder.openPitchCount', { count: openPitchCount })}
          count={draftCount}
          countKey="me.counts.drafts"
          route={PITCH_ROUTES.myPitches}
        />
      </ListGroup>
    </Section>
  );
}

function ProviderSection({ summary }) {
  const { t } = useTranslation();
  return (
    <Section title={t('me.provider.title')}>
      <ListGroup>
        <RouteRow
          icon="school-outline"
          title={t('me.provider.programmes')}
          subtitle={t('me.provider.openProgrammeCount', {
            count: summary.openProgrammeCount,
          })}
          count={summary.newApplicantCount}
          countKey="me.counts.toReview"
          route={PROGRAMME_ROUTES.myProgrammes}
        />
      </ListGroup>
    </Section>
  );
}

function StaffSection({ summary }) {
  const { t } = useTranslation();
  return (
    <Section title={t('me.staff.title')}>
      <ListGroup>
        <RouteRow
          icon="shield-check-outline"
          title={t('me.staff.moderation')}
          subtitle={t('me.staff.moderationHint')}
          count={summary.moderationCaseCount}
          countKey="me.counts.waiting"
          route={MODERATION_ROUTES.queue}
        />
        <RouteRow
          icon="bank-outline"
          title={t('finance.title')}
          subtitle={t('me.staff.financeHint')}
          count={summary.financeCaseCount}
          countKey="me.counts.waiting"
          route={FINANCE_ROUTES.finance}
        />
      </ListGroup>
    </Section>
  );
}

export function RoleSections({ overview: { roles, trackRecord } }) {
  const { moderator, seller, employer, mentor, founder, provider } = roles;
  return (
    <>
      {moderator ? <StaffSection summary={moderator} /> : null}
      {seller ? (
        <SellerSection
          summary={seller}
          deliveredOrderCount={trackRecord.orderCount}
        />
      ) : null}
      {employer ? <EmployerSection summary={employer} /> : null}
      {mentor ? (
        <MentorSection
          summary={mentor}
          sessionCount={trackRecord.sessionCount}
        />
      ) : null}
      {founder ? <FounderSection summary={founder} /> : null}
      {provider ? <ProviderSection summary={provider} /> : null}
    </>
  );
}
