import { z } from 'zod';
import { normalizePhoneNumber } from './phone.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
} from './schemas.js';
import { normalizeIdentifier } from './text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const REFERRAL_CODE_LENGTH = 7;

const emailFormatSchema = z.email().max(254);

export const emailSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .toLowerCase()
  .refine(
    email => emailFormatSchema.safeParse(email).success,
    buildIssueOptions('EMAIL_INVALID'),
  );

function normalizeCode(text) {
  return normalizeIdentifier(text).replace(/[\s-]/g, '').toUpperCase();
}

const referralCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(
    code => /^[A-Z0-9]{0,20}$/.test(code),
    buildIssueOptions('REFERRAL_CODE_UNKNOWN'),
  );

const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(
    code => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    buildIssueOptions('CODE_INCOMPLETE'),
  );

const destinationShape = {
  email: emailSchema.optional(),
  phone: createLineSchema({ max: 40 }).optional(),
  // Required only for a phone number in national format.
  country: countrySchema.optional(),
  referralCode: referralCodeSchema.optional(),
};

function normalizeDestination(values, context) {
  if ((values.email === undefined) === (values.phone === undefined)) {
    context.addIssue({
      code: 'custom',
      path: ['email'],
      ...buildIssueOptions('EMAIL_OR_PHONE_REQUIRED'),
    });
    return z.NEVER;
  }
  if (values.email) {
    return values;
  }
  const isInternational = !values.country && !values.phone.includes('+');
  const phone = normalizePhoneNumber(
    isInternational ? `+${values.phone}` : values.phone,
    values.country,
  );
  if (!phone) {
    context.addIssue({
      code: 'custom',
      path: ['phone'],
      ...buildIssueOptions('PHONE_INVALID'),
    });
    return z.NEVER;
  }
  return { ...values, phone };
}

export const codeRequestSchema = z
  .object(destinationShape)
  .transform(normalizeDestination);

export const codeVerificationSchema = z
  .object({
    ...destinationShape,
    code: signInCodeSchema,
    deviceId: createLineSchema({ max: 128 }).optional(),
  })
  .transform(normalizeDestination);
