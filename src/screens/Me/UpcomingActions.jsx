import { useTranslation } from 'react-i18next';
import { ListGroup, RouteRow } from '../../components';
import { BOOKING_ROUTES } from '../../utils/routes/mentors';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { formatSessionStart } from '../../utils/sessionTimes';

export function UpcomingActions({ overview }) {
  const { t } = useTranslation();
  const { nextBooking, unreviewedPurchase } = overview;
  if (!nextBooking && !unreviewedPurchase) {
    return null;
  }
  return (
    <ListGroup>
      {nextBooking ? (
        <RouteRow
          icon="video-outline"
          tone="success"
          title={t('me.nextSession', { name: nextBooking.otherMember.name })}
          subtitle={formatSessionStart(nextBooking.startAt)}
          route={BOOKING_ROUTES.detail}
          params={{ bookingId: nextBooking.id }}
        />
      ) : null}
      {unreviewedPurchase ? (
        <RouteRow
          icon="star-outline"
          tone="warning"
          title={t(`reviews.prompts.${unreviewedPurchase.type}`)}
          subtitle={t('me.reviewHint', { name: unreviewedPurchase.payee.name })}
          route={REVIEW_ROUTES.editor}
          params={{ purchase: unreviewedPurchase }}
        />
      ) : null}
    </ListGroup>
  );
}
