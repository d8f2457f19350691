import { z } from 'zod';

import { dateSchema, positionSchema } from './fields';

export const aedSchema = positionSchema.extend({
  id: z.string(),
  locationDescription: z.string(),
  accessNotes: z.string(),
  open247: z.boolean(),
  openingHours: z.string().describe('As written in the source; empty if unknown'),
  lastCheckedAt: dateSchema.nullable(),
});
export type Aed = z.infer<typeof aedSchema>;

export const nearbyAedSchema = aedSchema.extend({ distanceM: z.int() });
export type NearbyAed = z.infer<typeof nearbyAedSchema>;

export const FEWEST_ALARMS_FOR_STATS = 3;

export const areaMonthSchema = z.object({
  regionId: z.string(),
  month: z.string().describe('YYYY-MM'),
  volunteers: z.int(),
  alarms: z.int(),
  alarmsWithVolunteerOnScene: z.int(),
  medianArrivalMin: z.number().nullable(),
});
export type AreaMonth = z.infer<typeof areaMonthSchema>;

export const areaSchema = z.object({
  regionId: z.string().nullable().describe("The municipality's name; null with neither an address nor a fix"),
  enoughData: z.boolean().describe('False under three alarms in the last twelve months'),
  volunteers: z.int(),
  alarmsLast30Days: z.int(),
  onSceneShare: z.number().nullable().describe('0 to 1, over the last twelve months'),
  medianArrivalMin: z.number().nullable().describe('Alarm to first arrival, over the last twelve months'),
  months: z.array(areaMonthSchema).describe('The last twelve, oldest first; empty without enough data'),
});
export type Area = z.infer<typeof areaSchema>;

export const faqItemSchema = z.object({ id: z.string(), question: z.string(), answer: z.string(), order: z.int() });
export type FaqItem = z.infer<typeof faqItemSchema>;
