/**
 * Selects the oldest open report of each target, which stands for the target's case.
 * Reporters are anonymous, so a moderator gets no case about their own content.
 */
export function selectOpenCases(db, staffId) {
  return db('reports')
    .where('reports.status', 'open')
    .whereNot('reports.authorId', staffId)
    .whereNotExists(
      selectCaseReports(db).whereRaw(
        '(case_reports.created_at, case_reports.id) < (reports.created_at, reports.id)',
      ),
    );
}

/** A correlated subquery: the open reports with the same target as the enclosing reports row. */
export function selectCaseReports(db) {
  return db({ caseReports: 'reports' })
    .where('caseReports.status', 'open')
    .whereRaw(
      '(case_reports.target_type, case_reports.target_id) = (reports.target_type, reports.target_id)',
    );
}
