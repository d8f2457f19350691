import { z } from 'zod';

import { VOLUNTEER_STATUSES } from '../eligibility';
import { MINUTES_PER_DAY } from '../time';
import { dateSchema, instantSchema, positionSchema, typedLine } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ADDRESSES = 3;
export const MAX_BLOCKS = 7 * 48;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export const codeRequestSchema = z.object({ phone: typedLine(40) });
export const verifyRequestSchema = codeRequestSchema.extend({ code: typedLine(20) });
export const signInSchema = z.object({ token: z.string(), registered: z.boolean() });
export type SignIn = z.infer<typeof signInSchema>;

export const profileInputSchema = z.object({
  firstName: typedLine(100),
  lastName: typedLine(100),
  birthDate: dateSchema,
  cprCertDate: dateSchema,
  consent: z.literal(true, 'Consent to location use and the data terms is required'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const locationModeSchema = z.enum(['precise', 'none']);
export type LocationMode = z.infer<typeof locationModeSchema>;

/** Names and dates are null while the status is `pending`. */
export const profileSchema = z.object({
  id: z.string(),
  phone: z.string(),
  firstName: z.string().nullable(),
  lastName: z.string().nullable(),
  birthDate: dateSchema.nullable(),
  cprCertDate: dateSchema.nullable(),
  photoPath: z.string().nullable().describe('Where to get the photo; it changes with the photo'),
  volunteerCode: z.string(),
  status: z.enum(VOLUNTEER_STATUSES),
  pausedUntil: dateSchema.nullable(),
  locationMode: locationModeSchema,
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const photoSchema = z.object({ base64: z.string().min(1).describe('JPEG, PNG or WebP in; JPEG out') });
export type Photo = z.infer<typeof photoSchema>;

export const blockSchema = z
  .object({
    weekday: z.int().min(1).max(7),
    startMinute: z
      .int()
      .min(0)
      .max(MINUTES_PER_DAY - 1),
    endMinute: z.int().min(1).max(MINUTES_PER_DAY),
  })
  .refine((block) => block.startMinute < block.endMinute, 'A block must start before it ends; a night is two blocks');

export const availabilityInputSchema = z.object({
  blocks: z.array(blockSchema).max(MAX_BLOCKS),
  availableNow: z.boolean(),
  pausedUntil: dateSchema.nullable().default(null),
});
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;

export const availabilitySchema = availabilityInputSchema.extend({ timeZone: z.string() });
export type Availability = z.infer<typeof availabilitySchema>;

export const addressInputSchema = z.object({
  label: typedLine(50),
  street: typedLine(200),
  postcode: typedLine(20),
  city: typedLine(100),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const addressSchema = addressInputSchema.extend({
  ...positionSchema.shape,
  id: z.string(),
  volunteerId: z.string(),
  place: z.string().describe('What the gazetteer found, for the volunteer to check'),
});
export type Address = z.infer<typeof addressSchema>;

export const passportTokenSchema = z.object({
  volunteerId: z.string(),
  code: z.string(),
  validUntil: instantSchema,
  url: z.string().describe('The check page; this is what the QR code holds'),
});
export type PassportToken = z.infer<typeof passportTokenSchema>;
