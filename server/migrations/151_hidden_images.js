import { IMAGE_COLUMNS } from './140_image_access.js';

function buildTrigger(table, column, statusList) {
  return `
    CREATE OR REPLACE TRIGGER detach_images_on_update AFTER UPDATE OF ${column}, moderation_status ON ${table}
      FOR EACH ROW WHEN (NEW.${column} IS DISTINCT FROM OLD.${column} OR NEW.moderation_status IN (${statusList}))
      EXECUTE FUNCTION mark_detached_images('${column}')`;
}

export async function up(db) {
  for (const [table, column] of Object.entries(IMAGE_COLUMNS)) {
    await db.raw(`
      ${buildTrigger(table, column, "'hidden', 'removed'")};
      -- Runs the trigger for the rows that are already hidden.
      UPDATE ${table} SET moderation_status = 'hidden' WHERE moderation_status = 'hidden';
    `);
  }
}

export async function down(db) {
  for (const [table, column] of Object.entries(IMAGE_COLUMNS)) {
    await db.raw(buildTrigger(table, column, "'removed'"));
  }
}
