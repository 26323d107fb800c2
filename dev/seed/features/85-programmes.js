import { getUtcDate } from '@dandali/common/deadlines.js';
import { DAY_MS } from '@dandali/server/src/lib/time.js';
import { createPdf, uploadFile } from '../../testing/fixtures/media.js';
import { verifyTestProgramme } from '../../testing/fixtures/programmes.js';
import { PROGRAMMES } from '../data/programmes.js';

const LOGO_SIZE = { width: 256, height: 256 };

async function seedApplication(
  seed,
  { programme, provider },
  { applicantKey, daysAgo, statement, steps = {} },
) {
  const { app, callApi, members, setHoursAgo } = seed;
  const applicant = members[applicantKey];
  setHoursAgo(daysAgo * 24);
  const docs = [];
  for (const title of programme.requiredDocuments) {
    const pdf = await createPdf({ title, paragraphs: [statement] });
    docs.push((await uploadFile(app, applicant, pdf, `${title}.pdf`)).url);
  }
  const { id } = await callApi(
    applicant,
    'POST',
    `/programmes/${programme.id}/applications`,
    { statement, docs },
  );
  for (const [status, stepDaysAgo] of Object.entries(steps)) {
    setHoursAgo(stepDaysAgo * 24);
    await callApi(provider, 'PATCH', `/programme-applications/${id}`, {
      status,
    });
  }
}

async function seedProgramme(
  seed,
  {
    providerKey,
    logo,
    daysAgo,
    remainingDays,
    isVerified,
    values,
    applications = [],
  },
) {
  const { app, callApi, members, setHoursAgo, uploadPicture } = seed;
  const provider = members[providerKey];
  setHoursAgo(daysAgo * 24);
  await callApi(provider, 'PUT', '/me/roles/provider');
  const programme = await callApi(provider, 'POST', '/programmes', {
    ...values,
    logoUrl: logo ? await uploadPicture(provider, logo, LOGO_SIZE) : null,
    deadline: getUtcDate(new Date(Date.now() + remainingDays * DAY_MS)),
  });
  if (isVerified) {
    await verifyTestProgramme(app, programme, members.staff);
  }
  for (const application of applications) {
    await seedApplication(seed, { programme, provider }, application);
  }
}

export default async function seedProgrammes(seed) {
  for (const programme of PROGRAMMES) {
    await seedProgramme(seed, programme);
  }
}
