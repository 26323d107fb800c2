import {
  completeTestAttempt,
  startTestAttempt,
} from '../fixtures/assessments.js';
import { TEST_COVER_NOTE } from '../fixtures/jobs.js';
import {
  createJoinableBooking,
  createTestBooking,
} from '../fixtures/mentors.js';
import {
  applyToTestProgramme,
  TEST_STATEMENT,
} from '../fixtures/programmes.js';
import {
  createSampleApplication,
  createSampleJob,
  createSampleMember,
  createSampleMentor,
  createSampleProgramme,
  JOB_TITLE,
  MEMBER_NAME,
  PROGRAMME_TITLE,
} from './sampleData.js';

async function createProgrammeApplication(app, { provider, applicant }) {
  applicant ??= await createSampleMember(app);
  const programme = await createSampleProgramme(app, provider);
  const { id } = await applyToTestProgramme(app, applicant, programme);
  return { applicationId: id, programmeId: programme.id };
}

async function createBooking(app, mentee) {
  const mentor = await createSampleMentor(app);
  return (await createTestBooking(app, { mentor, mentee })).booking;
}

export const WORK_CASES = {
  JobsTab: {
    apiPath: '/jobs',
    expectedText: JOB_TITLE,
    emptyText: 'No open roles yet',
    async setUp(app) {
      await createSampleJob(app);
    },
  },
  JobDetail: {
    apiPath: '/jobs/:id',
    expectedText: JOB_TITLE,
    setUp: async app => ({ jobId: (await createSampleJob(app)).id }),
  },
  Applications: {
    apiPath: '/applications',
    expectedText: JOB_TITLE,
    emptyText: 'No applications yet',
    async setUp(app, user) {
      await createSampleApplication(app, { applicant: user });
    },
  },
  Application: {
    apiPath: '/applications/:id',
    expectedText: TEST_COVER_NOTE,
    setUp: (app, user) => createSampleApplication(app, { applicant: user }),
  },
  MyRoles: {
    apiPath: '/me/jobs',
    expectedText: JOB_TITLE,
    emptyText: 'Post your first role',
    async setUp(app, user) {
      await createSampleApplication(app, { employer: user });
    },
  },
  JobEditor: {
    apiPath: '/jobs/:id',
    expectedText: 'Job title',
    setUp: async (app, user) => ({
      jobId: (await createSampleJob(app, user)).id,
    }),
  },
  CompanyEditor: { apiPath: '/me/company', expectedText: 'Save' },
  Applicants: {
    apiPath: '/jobs/:id/applications',
    expectedText: MEMBER_NAME,
    emptyText: 'No applicants yet',
    setUp: (app, user) => createSampleApplication(app, { employer: user }),
    setUpEmpty: async (app, user) => ({
      jobId: (await createSampleJob(app, user)).id,
    }),
  },
  Applicant: {
    apiPath: '/applications/:id',
    expectedText: TEST_COVER_NOTE,
    setUp: (app, user) => createSampleApplication(app, { employer: user }),
  },
  TalentSearch: {
    apiPath: '/talent',
    expectedText: MEMBER_NAME,
    emptyText: 'No one to show yet',
    async setUp(app) {
      const member = await createSampleMember(app, { talentVisible: true });
      await completeTestAttempt(app, member, { score: 100 });
    },
  },
  Assessments: { apiPath: '/assessments', expectedText: 'Data analysis' },
  AssessmentIntro: {
    apiPath: '/assessments',
    expectedText: 'Start test',
    setUp: () => ({ track: 'design' }),
  },
  AssessmentAttempt: {
    apiPath: '/assessment-attempts/:id',
    expectedText: '1 of 20',
    setUp: async (app, user) => ({
      attemptId: (await startTestAttempt(app, user)).id,
    }),
  },
  Programmes: {
    apiPath: '/programmes',
    expectedText: PROGRAMME_TITLE,
    emptyText: 'No open programmes',
    async setUp(app) {
      await createSampleProgramme(app);
    },
  },
  ProgrammeDetail: {
    apiPath: '/programmes/:id',
    expectedText: PROGRAMME_TITLE,
    setUp: async app => ({
      programmeId: (await createSampleProgramme(app)).id,
    }),
  },
  ProgrammeApply: {
    apiPath: '/programmes/:id',
    expectedText: 'Send application',
    setUp: async app => ({
      programmeId: (await createSampleProgramme(app)).id,
    }),
  },
  ProgrammeApplication: {
    apiPath: '/programme-applications/:id',
    expectedText: TEST_STATEMENT,
    setUp: (app, user) => createProgrammeApplication(app, { applicant: user }),
  },
  MyProgrammes: {
    apiPath: '/me/programmes',
    expectedText: PROGRAMME_TITLE,
    emptyText: 'Post your first programme',
    async setUp(app, user) {
      await createProgrammeApplication(app, { provider: user });
    },
  },
  ProgrammeEditor: {
    apiPath: '/programmes/:id',
    expectedText: 'Programme name',
    setUp: async (app, user) => ({
      programmeId: (await createSampleProgramme(app, user)).id,
    }),
  },
  ProgrammeApplicants: {
    apiPath: '/programmes/:id/applications',
    expectedText: MEMBER_NAME,
    emptyText: 'No applicants yet',
    setUp: (app, user) => createProgrammeApplication(app, { provider: user }),
    setUpEmpty: async (app, user) => ({
      programmeId: (await createSampleProgramme(app, user)).id,
    }),
  },
  ProgrammeApplicant: {
    apiPath: '/programme-applications/:id',
    expectedText: TEST_STATEMENT,
    setUp: (app, user) => createProgrammeApplication(app, { provider: user }),
  },
  Mentors: {
    apiPath: '/mentors',
    expectedText: MEMBER_NAME,
    emptyText: 'No mentors yet',
    async setUp(app) {
      await createSampleMentor(app);
    },
  },
  Mentor: {
    apiPath: '/mentors/:id',
    expectedText: MEMBER_NAME,
    setUp: async app => ({ mentorId: (await createSampleMentor(app)).id }),
  },
  MentorSetup: {
    apiPath: '/me/mentor-profile',
    expectedText: 'International procurement',
    async setUp(app, user) {
      await createSampleMentor(app, user);
    },
  },
  BookSession: {
    apiPath: '/mentors/:id',
    expectedText: MEMBER_NAME,
    setUp: async app => ({ mentorId: (await createSampleMentor(app)).id }),
  },
  Bookings: {
    apiPath: '/bookings',
    expectedText: MEMBER_NAME,
    emptyText: 'No sessions coming up',
    async setUp(app, user) {
      await createBooking(app, user);
    },
  },
  Booking: {
    apiPath: '/bookings/:id',
    expectedText: MEMBER_NAME,
    setUp: async (app, user) => ({
      bookingId: (await createBooking(app, user)).id,
    }),
  },
  Call: {
    apiPath: '/bookings/:id',
    expectedText: 'Join now',
    async setUp(app, user) {
      const mentor = await createSampleMentor(app);
      const { booking } = await createJoinableBooking(app, {
        mentor,
        mentee: user,
      });
      return { bookingId: booking.id };
    },
  },
};
