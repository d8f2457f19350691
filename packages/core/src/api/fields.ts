import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date().refine((date) => date >= '1900', 'Must be in 1900 or later');

/** Any text that a database can hold unchanged. */
export function verbatimText(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'Must not hold NUL or broken Unicode');
}

/** One line that a person typed. */
export function typedLine(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Must not be empty')
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Must not hold control characters');
}

export const errorSchema = z.object({
  error: z.string().describe('A stable snake_case code'),
  message: z.string().describe('Fit to show a person'),
  retryAfterS: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
