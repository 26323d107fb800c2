// Reads and writes the row behind a report through its entry in context.reportTargets.
import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { ValidationError } from '../../lib/errors.js';
import { signImageUrl } from '../media/imageSignatures.js';
import { getImageUrl } from '../media/urls.js';
import { moderationStatusSchema } from './filter.js';

export const targetKeySchema = z.object({
  targetType: z.string(),
  targetId: idSchema,
});

export const reportedContentSchema = z.object({
  kind: z.string(),
  title: z.string(),
  text: z.string(),
  html: z.string().nullable(),
  details: z.array(z.object({ field: z.string(), text: z.string() })),
  images: z.array(z.string()),
  moderationStatus: moderationStatusSchema,
});

export function getReportTarget({ reportTargets }, targetType) {
  if (!reportTargets.has(targetType)) {
    throw new ValidationError([{ path: 'targetType', code: 'INVALID_FORMAT' }]);
  }
  return { type: targetType, idColumn: 'id', ...reportTargets.get(targetType) };
}

export function findTargetRow(db, { table, idColumn }, targetId) {
  return db(table).where(idColumn, targetId).first();
}

/** `trx` must hold the lock of the row. */
export async function updateModerationStatus(
  context,
  trx,
  { target, targetId, moderationStatus },
) {
  const [row] = await trx(target.table)
    .where(target.idColumn, targetId)
    .update({ moderationStatus })
    .returning('*');
  await target.onStatusChange?.(context, trx, row);
}

/** Returns the non-empty values of a scalar or array column. */
function listColumnValues(row, column) {
  return [row[column]].flat().filter(Boolean);
}

/** Returns everything that the author put into `row`, in one shape for all targets. */
export function serializeReportedContent(target, row) {
  const { detailColumns = [] } = target;
  return {
    kind: row[target.kindColumn] ?? target.type,
    title: row[target.titleColumn] ?? '',
    text: row[target.textColumn] ?? '',
    html: target.getHtml?.(row) ?? null,
    details: detailColumns
      .map(field => ({ field, text: listColumnValues(row, field).join(', ') }))
      .filter(({ text }) => text !== ''),
    images: listColumnValues(row, target.imageColumn).map(getImageUrl),
    moderationStatus: row.moderationStatus,
  };
}

/** Like `serializeReportedContent`, for staff or the author, who can still see the images after a removal. */
export function serializeSignedContent(context, target, row) {
  const content = serializeReportedContent(target, row);
  return {
    ...content,
    images: content.images.map(url => signImageUrl(context, url)),
  };
}
