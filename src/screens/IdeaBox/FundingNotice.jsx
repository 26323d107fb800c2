import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { formatClosingTime } from '../../utils/deadlines';

function describeTerms(t, { status, deadline }) {
  const closingTime = formatClosingTime(deadline);
  if (status === 'draft') {
    return t('pitches.terms.draft', { closingTime });
  }
  if (status === 'closed') {
    return t('pitches.terms.closed');
  }
  if (isDeadlinePassed(deadline, new Date())) {
    return status === 'funded'
      ? t('pitches.terms.succeeded')
      : t('pitches.terms.closed');
  }
  return status === 'funded'
    ? t('pitches.terms.funded', { closingTime })
    : t('pitches.terms.live', { closingTime });
}

/** States what happens to the backers' money, and when. */
export function FundingNotice({ pitch }) {
  const { t } = useTranslation();
  return (
    <Notice icon="shield-check-outline" message={describeTerms(t, pitch)} />
  );
}
