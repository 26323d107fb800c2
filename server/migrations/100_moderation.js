export function up(db) {
  return db.raw(`
    ALTER TABLE staff_actions
      -- A key of context.reportTargets for a decision on reports, and otherwise NULL.
      ADD target_type text,
      -- The member whose account, content or money the action concerns.
      ADD member_id uuid REFERENCES users;
    CREATE INDEX staff_actions_log_index ON staff_actions (created_at, id);
    CREATE INDEX ON staff_actions (member_id, created_at, id);

    CREATE INDEX reports_queue_index ON reports (created_at, id) WHERE status = 'open';
    CREATE INDEX reports_target_index ON reports (target_id);

    -- The revision that staff declined to verify. A later revision returns to their queue.
    ALTER TABLE programmes ADD declined_revision int;
    ALTER TABLE employer_profiles ADD moderation_status moderation_status;
    -- Applies to tracking_note only.
    ALTER TABLE orders ADD moderation_status moderation_status;
  `);
}

export function down(db) {
  return db.raw(`
    ALTER TABLE orders DROP moderation_status;
    ALTER TABLE employer_profiles DROP moderation_status;
    ALTER TABLE programmes DROP declined_revision;
    DROP INDEX reports_target_index, reports_queue_index, staff_actions_log_index;
    ALTER TABLE staff_actions DROP target_type, DROP member_id;
  `);
}
