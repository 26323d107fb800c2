import { createHash } from 'node:crypto';
import { NotFoundError } from '../../lib/errors.js';
import { getMediaUrl } from '../media/urls.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  assertNoConflictOfInterest,
  findLatestStaffAction,
} from '../users/staff.js';
import {
  findTargetRow,
  getReportTarget,
  serializeReportedContent,
  serializeSignedContent,
} from '../visibility/targets.js';
import { fetchMemberStatus } from './members.js';

const MAX_LISTED_REPORT_COUNT = 50;

/** Returns a digest of what the author put into `row`, which changes with every edit. */
export function computeContentHash(target, row = {}) {
  const { title, text, html, details, images } = serializeReportedContent(
    target,
    row,
  );
  const audioId = row[target.audioColumn];
  return createHash('sha256')
    .update(JSON.stringify({ title, text, html, details, images, audioId }))
    .digest('base64url');
}

/** Returns the author's id. Staff get access to an item, which may be private, only through a report. */
export async function authorizeCaseAccess(
  db,
  { staffId, targetType, targetId },
) {
  const report = await db('reports')
    .where({ targetType, targetId })
    .first('authorId');
  if (!report) {
    throw new NotFoundError(`No report found for ${targetType} ${targetId}`);
  }
  assertNoConflictOfInterest(staffId, [report.authorId]);
  return report.authorId;
}

function listOpenReports(db, { targetType, targetId }) {
  return db('reports')
    .select('reports.*', { totalCount: db.raw('count(*) OVER ()') })
    .modify(joinAuthor, 'reports.reporterId', 'reporter')
    .where({ targetType, targetId, 'reports.status': 'open' })
    .orderBy(['reports.createdAt', 'reports.id'])
    .limit(MAX_LISTED_REPORT_COUNT);
}

async function fetchAudio(db, mediaId) {
  if (!mediaId) {
    return null;
  }
  const audio = await db('media')
    .where({ id: mediaId })
    .first('durationSeconds', 'byteCount');
  return { ...audio, mediaUrl: getMediaUrl('audio', mediaId) };
}

/** Returns a reported item with its open reports. `content` is null if its row has been deleted. */
export async function getCase(context, { staffId, ...targetKey }) {
  const { db } = context;
  const target = getReportTarget(context, targetKey.targetType);
  const authorId = await authorizeCaseAccess(db, { staffId, ...targetKey });
  const [row, reports, author, lastDecision] = await Promise.all([
    findTargetRow(db, target, targetKey.targetId),
    listOpenReports(db, targetKey),
    fetchMemberStatus(db, authorId),
    findLatestStaffAction(db, targetKey),
  ]);
  return {
    ...targetKey,
    author,
    content: row ? serializeSignedContent(context, target, row) : null,
    audio: await fetchAudio(db, row?.[target.audioColumn]),
    contentHash: computeContentHash(target, row),
    reportCount: reports[0]?.totalCount ?? 0,
    reports: reports.map(report => ({
      ...report,
      reporter: serializeAuthor(report.reporter),
    })),
    lastDecision: lastDecision ?? null,
  };
}
