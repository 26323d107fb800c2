/** Reporters are anonymous, so a moderator gets no report about their own content. */
export function selectOpenReports(db, staffId) {
  return db('reports')
    .whereRaw("reports.status = 'open'")
    .whereNot('reports.authorId', staffId);
}

/** Selects the oldest open report of each target, which represents the target's case. */
export function selectOpenCases(db, staffId) {
  return selectOpenReports(db, staffId).whereNotExists(
    selectCaseReports(db).whereRaw(
      '(case_reports.created_at, case_reports.id) < (reports.created_at, reports.id)',
    ),
  );
}

/** A correlated subquery: the open reports with the same target as the enclosing reports row. */
export function selectCaseReports(db) {
  return db({ caseReports: 'reports' })
    .whereRaw("case_reports.status = 'open'")
    .whereRaw(
      '(case_reports.target_type, case_reports.target_id) = (reports.target_type, reports.target_id)',
    );
}
