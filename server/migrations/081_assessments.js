import { readFile } from 'node:fs/promises';

const INITIAL_TRACKS = [
  'frontend',
  'design',
  'sales',
  'data',
  'marketing',
  'support',
];

export async function up(db) {
  await db.raw(`
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    CREATE TABLE assessments (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      track text NOT NULL UNIQUE,
      questions jsonb NOT NULL CHECK (jsonb_array_length(questions) = 20),
      pass_mark int NOT NULL DEFAULT 70
    );

    -- A row with a score is an assessment result.
    CREATE TABLE assessment_attempts (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      user_id uuid NOT NULL REFERENCES users,
      assessment_id uuid NOT NULL REFERENCES assessments,
      -- The shuffled copy that the member sees, so an edit of the assessment cannot affect a running attempt.
      questions jsonb NOT NULL,
      answer_key smallint[] NOT NULL,
      answers smallint[] NOT NULL,
      score int CHECK (score BETWEEN 0 AND 100),
      passed boolean CHECK ((passed IS NULL) = (score IS NULL)),
      taken_at timestamptz(3) NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      next_attempt_at timestamptz(3) NOT NULL,
      EXCLUDE USING gist (user_id WITH =, assessment_id WITH =, tstzrange(taken_at, next_attempt_at) WITH &&)
    );
    CREATE INDEX ON assessment_attempts (expires_at) WHERE score IS NULL;

    -- A member's best passing score on a track.
    CREATE TABLE badges (
      user_id uuid NOT NULL REFERENCES users,
      track text NOT NULL REFERENCES assessments (track),
      score int NOT NULL,
      PRIMARY KEY (user_id, track)
    );
    CREATE INDEX ON badges (track, score, user_id);

    -- The maximum of the member's badges.score, stored so that an index can order Talent Search.
    ALTER TABLE users ADD top_badge_score int NOT NULL DEFAULT 0;
    CREATE INDEX ON users (top_badge_score, id) WHERE talent_visible;
    CREATE INDEX ON users (country, top_badge_score, id) WHERE talent_visible;
  `);
  for (const track of INITIAL_TRACKS) {
    const questions = await readFile(
      new URL(`../questions/${track}.json`, import.meta.url),
      'utf8',
    );
    await db('assessments').insert({ track, questions });
  }
}

export function down(db) {
  return db.raw(`
    ALTER TABLE users DROP top_badge_score;
    DROP TABLE badges, assessment_attempts, assessments;
  `);
}
