import { sliceCharacters } from '@dandali/common/text.js';
import { compileQuery } from '../../lib/compiledQueries.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { signImageUrl } from '../media/imageSignatures.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  getReportTarget,
  serializeReportedContent,
} from '../visibility/targets.js';
import { selectCaseReports, selectOpenCases } from './queries.js';
import { getModerationSummary } from './summary.js';

const EXCERPT_LENGTH = 200;

function serializePreview(context, target, row) {
  const content = serializeReportedContent(target, row);
  const [imageUrl] = content.images;
  return {
    excerpt: sliceCharacters(content.text, EXCERPT_LENGTH),
    imageUrl: imageUrl ? signImageUrl(context, imageUrl) : null,
    ...content,
  };
}

const fetchTargetRows = compileQuery(
  (db, { table, idColumn, targetIds }) =>
    db(table).whereRaw('?? = ANY(?)', [idColumn, targetIds]),
  { staticParamNames: ['table', 'idColumn'] },
);

/** Returns a map from case id to preview. It runs one query for each target type among `cases`. */
async function fetchPreviews(context, cases) {
  const previews = new Map();
  for (const type of new Set(cases.map(item => item.targetType))) {
    const target = getReportTarget(context, type);
    const typeCases = cases.filter(item => item.targetType === type);
    const rows = await fetchTargetRows(context.db, {
      table: target.table,
      idColumn: target.idColumn,
      targetIds: typeCases.map(item => item.targetId),
    });
    for (const { id, targetId } of typeCases) {
      const targetRow = rows.find(row => row[target.idColumn] === targetId);
      previews.set(
        id,
        targetRow ? serializePreview(context, target, targetRow) : null,
      );
    }
  }
  return previews;
}

const fetchCasePage = compilePageQuery((db, { staffId }) =>
  selectOpenCases(db, staffId)
    .select('reports.id', 'targetType', 'targetId', 'reports.createdAt', {
      reportCount: selectCaseReports(db).count(),
      reasons: selectCaseReports(db).select(
        db.raw('array_agg(DISTINCT case_reports.reason)'),
      ),
    })
    .modify(joinAuthor, 'reports.authorId'),
);

/** Lists the targets that have open reports, longest waiting first. */
export async function listOpenCases(context, { staffId, cursor }) {
  const [page, counts] = await Promise.all([
    fetchCasePage(
      context.db,
      { staffId },
      {
        cursor,
        sortColumn: 'reports.createdAt',
        idColumn: 'reports.id',
        direction: 'asc',
        serializeRow: row => ({ ...row, author: serializeAuthor(row.author) }),
      },
    ),
    getModerationSummary(context, { staffId }),
  ]);
  const previews = await fetchPreviews(context, page.items);
  return {
    ...page,
    counts,
    items: page.items.map(item => ({
      preview: previews.get(item.id),
      ...item,
    })),
  };
}
