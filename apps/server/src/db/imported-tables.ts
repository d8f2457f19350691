/** Filled by `cpr-alert import`. */
export type ImportedTables = Record<never, never>;
