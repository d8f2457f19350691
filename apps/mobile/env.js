const { z } = require('zod');

const settingsSchema = z
  .object({
    APP_ENV: z.enum(['development', 'production']).default('development'),
    CPR_API_URL: z.url({ protocol: /^https?$/, error: 'Must be an http or https address' }).optional(),
    CPR_MAPBOX_TOKEN: z.string().startsWith('pk.', 'Must be a public token, which starts with "pk."').optional(),
    CPR_APP_ID: z
      .string()
      .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'Must look like org.example.app')
      .default('org.cpralert.app'),
    CPR_EMERGENCY_NUMBER: z
      .string()
      .regex(/^\d{2,6}$/, 'Must be 2 to 6 digits')
      .default('112'),
    CPR_CRITICAL_ALERTS: z.stringbool().default(false),
  })
  .refine(({ APP_ENV, CPR_API_URL }) => APP_ENV !== 'production' || CPR_API_URL?.startsWith('https://'), {
    path: ['CPR_API_URL'],
    error: 'A production build needs the https address of its server',
  });

/**
 * The build's settings. A wrong one stops the build; an empty one counts as unset.
 * @param {Record<string, string | undefined>} variables
 */
function readSettings(variables) {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) throw new Error(`The app's settings are wrong:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

module.exports = { readSettings };
