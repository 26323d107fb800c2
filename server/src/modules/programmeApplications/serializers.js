import { PROGRAMME_APPLICATION_STATUSES } from '@dandali/common/programmes.js';
import { z } from 'zod';
import {
  applicationDetailShape,
  trackedApplicationShape,
} from '../applicants/schemas.js';
import {
  organisationSchema,
  serializeOrganisation,
} from '../programmes/serializers.js';

export const trackedApplicationSchema = z.object({
  ...trackedApplicationShape,
  status: z.enum(PROGRAMME_APPLICATION_STATUSES),
  programmeId: z.string(),
  programme: z.object({ title: z.string(), organisation: organisationSchema }),
});

export const applicationDetailSchema = trackedApplicationSchema.extend({
  ...applicationDetailShape,
  statement: z.string(),
  docs: z.array(
    z.object({
      label: z.string(),
      url: z.string(),
      fileName: z.string(),
      byteCount: z.int(),
    }),
  ),
});

export function serializeApplication(row) {
  return {
    ...row,
    isReviewerDeleted: row.provider.isDeleted,
    programme: {
      title: row.programmeTitle,
      organisation: serializeOrganisation(row),
    },
  };
}
