export function up(db) {
  return db.raw(`
    -- Set while a process is calling the gateway for the refund.
    ALTER TABLE refunds ADD leased_until timestamptz;
  `);
}

export function down(db) {
  return db.raw('ALTER TABLE refunds DROP leased_until');
}
