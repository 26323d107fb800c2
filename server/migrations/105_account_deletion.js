export function up(db) {
  return db.raw(`
    -- Each column ending in due_at is NULL once its phase has completed.
    CREATE TABLE account_deletions (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      should_erase_posts boolean NOT NULL,
      closure_due_at timestamptz(3),
      erasure_due_at timestamptz(3)
    );
    CREATE INDEX ON account_deletions (closure_due_at) WHERE closure_due_at IS NOT NULL;
    CREATE INDEX ON account_deletions (erasure_due_at) WHERE erasure_due_at IS NOT NULL;

    -- A reason can quote a member's details, so erasure may empty it. Every other change is still rejected.
    CREATE OR REPLACE TRIGGER append_only BEFORE DELETE OR TRUNCATE ON staff_actions
      EXECUTE FUNCTION reject_modification();
    CREATE TRIGGER erasure_only BEFORE UPDATE ON staff_actions FOR EACH ROW
      WHEN (NEW.reason <> '' OR to_jsonb(NEW) - 'reason' <> to_jsonb(OLD) - 'reason')
      EXECUTE FUNCTION reject_modification();

    CREATE INDEX media_grants_user_index ON media_grants (user_id);
    CREATE INDEX purchases_payee_index ON purchases (payee_id);
  `);
}

export function down(db) {
  return db.raw(`
    DROP INDEX media_grants_user_index, purchases_payee_index;
    DROP TRIGGER erasure_only ON staff_actions;
    CREATE OR REPLACE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_actions
      EXECUTE FUNCTION reject_modification();
    DROP TABLE account_deletions;
  `);
}
