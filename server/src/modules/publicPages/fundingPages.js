import { isPitchOpen } from '@dandali/common/pitches.js';
import {
  mdiAccountHeartOutline,
  mdiCalendarClockOutline,
  mdiTrophyOutline,
} from './icons.js';
import { fetchPitch, selectVisiblePitches } from '../pitches/queries.js';
import { serializePitch } from '../pitches/serializers.js';
import {
  fetchProgramme,
  selectVisibleProgrammes,
} from '../programmes/queries.js';
import { serializeProgramme } from '../programmes/serializers.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  assertActiveAuthor,
  buildSection,
  describeMember,
  describeOrganisation,
} from './pageModel.js';

export async function getPitchPage({ db, clock }, locale, { id }) {
  const { t, formatMoney } = locale;
  const query = selectVisiblePitches(db, null)
    .select('pitches.summary')
    .modify(joinAuthor, 'pitches.founderId', 'founder');
  const pitch = serializePitch(await fetchPitch(query, id));
  assertActiveAuthor(pitch.founder);
  const raised = formatMoney(pitch.raisedMinor, pitch.currency);
  const goal = formatMoney(pitch.goalMinor, pitch.currency);
  const isOpen = isPitchOpen(pitch, clock.getCurrentTime());
  const openNotice =
    pitch.status === 'funded'
      ? { tone: 'success', text: t('pages.pitch.fundedNotice') }
      : { text: t('pages.pitch.liveNotice') };
  return {
    label: t('pages.pitch.label'),
    title: pitch.title,
    summary: [t('pages.pitch.summary', { raised, goal }), pitch.summary],
    coverUrl: pitch.coverUrl,
    amount: raised,
    progress: {
      value: pitch.raisedMinor,
      max: pitch.goalMinor,
      label: t('pages.pitch.goal', { goal }),
    },
    owner: describeMember(serializeAuthor(pitch.founder)),
    notice: isOpen
      ? openNotice
      : { tone: 'warning', text: t('pages.pitch.endedNotice') },
    facts: [
      {
        icon: mdiAccountHeartOutline,
        label: t('pages.pitch.backers'),
        value:
          pitch.backerCount > 0 &&
          t('pages.memberCount', { count: pitch.backerCount }),
      },
      {
        icon: mdiCalendarClockOutline,
        label: t('pages.deadline'),
        value: locale.formatDate(pitch.deadline),
      },
    ],
    sections: [buildSection(t('pages.pitch.about'), pitch.summary)],
    actionLabel: isOpen && t('pages.pitch.action'),
  };
}

function getProgrammeNotice({ t }, { isOpen, verified }) {
  if (!isOpen) {
    return { tone: 'warning', text: t('pages.applicationsClosed') };
  }
  return verified
    ? { tone: 'success', text: t('pages.programme.verifiedNotice') }
    : { tone: 'warning', text: t('pages.programme.unverifiedNotice') };
}

export async function getProgrammePage({ db, clock }, locale, { id }) {
  const { t } = locale;
  const programme = serializeProgramme(
    await fetchProgramme(selectVisibleProgrammes(db, null), id),
    clock,
  );
  assertActiveAuthor(programme.provider);
  const { organisation, award, verified } = programme;
  const deadline = locale.formatDate(programme.deadline);
  return {
    label: t(`pages.programme.kinds.${programme.kind}`),
    title: programme.title,
    subtitle: organisation.name,
    summary: [
      !verified && t('pages.programme.unverified'),
      organisation.name,
      award,
      t('pages.programme.applyBy', { deadline }),
    ],
    owner: describeOrganisation(organisation),
    hasPortrait: true,
    notice: getProgrammeNotice(locale, programme),
    facts: [
      {
        icon: mdiTrophyOutline,
        label: t('pages.programme.award'),
        value: award,
      },
      {
        icon: mdiCalendarClockOutline,
        label: t('pages.deadline'),
        value: deadline,
      },
    ],
    sections: [
      buildSection(t('pages.about'), programme.description),
      buildSection(t('pages.programme.eligibility'), programme.eligibility),
    ],
    actionLabel: programme.isOpen && t('pages.apply'),
  };
}
