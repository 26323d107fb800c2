import {
  mdiCash,
  mdiClockOutline,
  mdiMapMarkerOutline,
  mdiSproutOutline,
  mdiVideoOutline,
} from './icons.js';
import { fetchJob, joinCompany, selectVisibleJobs } from '../jobs/queries.js';
import { serializeCompany } from '../jobs/serializers.js';
import { fetchMentor, selectVisibleMentors } from '../mentors/queries.js';
import { serializeAuthor } from '../users/authors.js';
import {
  assertActiveAuthor,
  buildRatingFact,
  buildSection,
  describeMember,
  describeOrganisation,
} from './pageModel.js';

export async function getJobPage({ db }, locale, { id }) {
  const { t } = locale;
  const job = await fetchJob(
    selectVisibleJobs(db, null).modify(joinCompany).select('jobs.description'),
    id,
  );
  assertActiveAuthor(job.employer);
  const company = serializeCompany(job);
  const country = locale.formatLocation(job);
  const location = job.remote
    ? t('pages.job.remoteFrom', { country })
    : country;
  const isOpen = job.status === 'open';
  return {
    label: t('pages.job.label'),
    title: job.title,
    subtitle: company.name,
    summary: [company.name, location, job.salaryText, job.description],
    owner: describeOrganisation(company),
    hasPortrait: true,
    notice: isOpen
      ? { text: t('pages.job.safetyNotice') }
      : { tone: 'warning', text: t('pages.applicationsClosed') },
    facts: [
      { icon: mdiCash, label: t('pages.job.pay'), value: job.salaryText },
      {
        icon: mdiClockOutline,
        label: t('pages.job.type'),
        value: t(`pages.job.types.${job.type}`),
      },
      {
        icon: mdiMapMarkerOutline,
        label: t('pages.location'),
        value: location,
      },
    ],
    sections: [buildSection(t('pages.job.about'), job.description, job.skills)],
    actionLabel: isOpen && t('pages.apply'),
  };
}

function formatSessionPrice(
  { t, formatMoney },
  { priceCoins, priceMinor, currency },
) {
  if (priceMinor > 0) {
    return formatMoney(priceMinor, currency);
  }
  return priceCoins > 0
    ? t('pages.mentor.coins', { count: priceCoins })
    : t('pages.free');
}

export async function getMentorPage({ db }, locale, { id }) {
  const { t } = locale;
  // A profile without a time zone has never been saved.
  const mentor = await fetchMentor(
    selectVisibleMentors(db, null).whereNotNull('mentorProfiles.timeZone'),
    id,
  );
  const member = serializeAuthor(mentor.member);
  return {
    label: t('pages.mentor.label'),
    title: member.name,
    subtitle: member.headline,
    summary: [t('pages.mentor.label'), mentor.topics.join(', '), mentor.about],
    owner: describeMember(member),
    hasPortrait: true,
    notice: mentor.isBookable
      ? null
      : { tone: 'warning', text: t('pages.mentor.pausedNotice') },
    facts: [
      {
        icon: mdiCash,
        label: t('pages.mentor.price'),
        value: formatSessionPrice(locale, mentor),
      },
      {
        icon: mdiVideoOutline,
        label: t('pages.mentor.format'),
        value: t('pages.mentor.call'),
      },
      {
        icon: mdiSproutOutline,
        label: t('pages.mentor.level'),
        value: mentor.beginnerFriendly && t('pages.mentor.beginnerFriendly'),
      },
      buildRatingFact(t, mentor.rating),
    ],
    sections: [
      buildSection(t('pages.mentor.about'), mentor.about, mentor.topics),
    ],
    actionLabel: mentor.isBookable && t('pages.mentor.action'),
  };
}
