import { createPdf, uploadFile } from '../../testing/fixtures/media.js';
import { APPLICATIONS } from '../data/applications.js';
import { COMPANIES, JOBS } from '../data/jobs.js';
import { MEMBERS } from '../data/members.js';

async function uploadCv({ app, members }, memberKey) {
  const { name, headline, bio, skills } = MEMBERS.find(
    member => member.key === memberKey,
  );
  const pdf = await createPdf({
    title: name,
    paragraphs: [headline, bio, `Skills: ${skills.join(', ')}`],
  });
  return (await uploadFile(app, members[memberKey], pdf, `${name} CV.pdf`)).url;
}

async function seedApplication(
  seed,
  job,
  { applicantKey, hoursAgo, coverNote, hasCv, steps = {} },
) {
  const { callApi, members, setHoursAgo } = seed;
  setHoursAgo(hoursAgo);
  const cvUrl = hasCv ? await uploadCv(seed, applicantKey) : null;
  const { id } = await callApi(
    members[applicantKey],
    'POST',
    `/jobs/${job.id}/applications`,
    { coverNote, cvUrl },
  );
  for (const [status, stepHoursAgo] of Object.entries(steps)) {
    setHoursAgo(stepHoursAgo);
    if (status === 'withdrawn') {
      await callApi(
        members[applicantKey],
        'POST',
        `/applications/${id}/withdraw`,
      );
    } else {
      await callApi(members[job.employerKey], 'PATCH', `/applications/${id}`, {
        status,
      });
    }
  }
}

export default async function seedJobs(seed) {
  const { callApi, members, setHoursAgo, uploadPicture } = seed;
  for (const [key, { name, logo }] of Object.entries(COMPANIES)) {
    await callApi(members[key], 'PUT', '/me/roles/employer');
    const logoUrl = logo
      ? await uploadPicture(members[key], logo, { width: 256, height: 256 })
      : null;
    await callApi(members[key], 'PUT', '/me/company', { name, logoUrl });
  }

  const jobsByTitle = new Map();
  for (const { employerKey, hoursAgo, ...values } of JOBS) {
    setHoursAgo(hoursAgo);
    const { id } = await callApi(members[employerKey], 'POST', '/jobs', values);
    jobsByTitle.set(values.title, { id, employerKey });
  }

  for (const application of APPLICATIONS) {
    await seedApplication(
      seed,
      jobsByTitle.get(application.jobTitle),
      application,
    );
  }
}
