import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const DEVELOPMENT_API_URL = 'http://127.0.0.1:3000';

/** Checked at build time by `env.js`, and handed over by `app.config.ts`. */
const extra = z
  .object({ apiUrl: z.string().optional(), mapboxToken: z.string().optional(), emergencyNumber: z.string() })
  .parse(Constants.expoConfig?.extra);

export const buildSettings = {
  /** The web build is served by the server that it talks to. */
  apiUrl: Platform.OS === 'web' ? '' : (extra.apiUrl ?? DEVELOPMENT_API_URL),
  mapboxToken: extra.mapboxToken ?? null,
  emergencyNumber: extra.emergencyNumber,
} as const;
