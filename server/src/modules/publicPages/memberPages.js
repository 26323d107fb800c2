import {
  mdiAccountLockOutline,
  mdiBriefcaseOutline,
  mdiGiftOutline,
  mdiLightbulbOnOutline,
  mdiSchoolOutline,
  mdiStorefrontOutline,
} from './icons.js';
import { NotFoundError } from '../../lib/errors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export function listBenefits(t) {
  return Object.entries({
    work: mdiBriefcaseOutline,
    mentors: mdiSchoolOutline,
    customers: mdiStorefrontOutline,
    funding: mdiLightbulbOnOutline,
  }).map(([name, icon]) => ({
    icon,
    title: t(`pages.benefits.${name}.title`),
    message: t(`pages.benefits.${name}.message`),
  }));
}

function buildWelcomePage(t, { icon, title, message }) {
  return {
    template: 'welcome',
    icon,
    title,
    message,
    summary: [message],
    benefits: listBenefits(t),
  };
}

/** The page of a post or profile. It reads nothing, so it cannot even reveal whether the item exists. */
export function getMembersOnlyPage(context, { t }, { type }) {
  return buildWelcomePage(t, {
    icon: mdiAccountLockOutline,
    title: t(`pages.membersOnly.titles.${type}`),
    message: t('pages.membersOnly.message'),
  });
}

export async function getInvitationPage({ db }, { t }, { id: referralCode }) {
  const referrer = await db({ referrer: 'users' })
    .where({ referralCode, deletedAt: null })
    .whereNotNull('profileCompletedAt')
    .modify(applyVisibilityFilter, {
      viewerId: null,
      table: 'referrer',
      authorColumn: 'id',
    })
    .first('name');
  if (!referrer) {
    throw new NotFoundError(`referralCode ${referralCode} matches no member`);
  }
  // A code is short enough to be guessed, so it reveals only the first word of the name.
  const [firstName] = referrer.name.split(' ');
  return {
    ...buildWelcomePage(t, {
      icon: mdiGiftOutline,
      title: t('pages.invitation.title', { name: firstName }),
      message: t('pages.invitation.message'),
    }),
    referralCode,
    actionLabel: t('pages.invitation.action'),
  };
}
