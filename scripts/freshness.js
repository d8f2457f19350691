import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

const NOT_SOURCES = new Set(['node_modules', '.expo', '__tests__', 'android', 'ios']);

function lastChange(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(file).filter((name) => !NOT_SOURCES.has(name));
  return Math.max(0, ...names.map((name) => lastChange(path.join(file, name))));
}

/** Whether `output` is missing or older than any of `inputs`. Paths are from the repository's root. */
export function isStale(output, inputs) {
  const changedAt = (file) => lastChange(path.join(ROOT, file));
  return inputs.some((input) => changedAt(input) > changedAt(output));
}
