import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';

import { scratchFolder } from '@cpr-alert/testing';
import { onTestFinished } from 'vitest';

import { type Story } from '@/__tests__/harness/story';
import { type ImportKind } from '@/db/imported-tables';

import { importFile, type ImportRequest } from '../import-file';

export function fileWith(content: string | Buffer, name = 'list.csv') {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

/** What the command does, on a story's store. Resolves once the server uses the result. */
export async function importInto(
  story: Story,
  kind: ImportKind,
  content: string | Buffer,
  changes: Partial<ImportRequest> = {}
) {
  const { db, aeds } = story.server.services;
  const skipped: string[] = [];
  const notes: string[] = [];
  const counts = await importFile(
    db,
    { kind, path: fileWith(content), source: 'list', encoding: 'utf-8', country: 'NL', ...changes },
    {
      onRow: () => undefined,
      onSkip: (label, reason) => skipped.push(`${label}: ${reason}`),
      onNote: (note) => notes.push(note),
    }
  );
  await aeds.refresh();
  return { ...counts, skipped, notes };
}

function words(...values: number[]) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32LE(value, 4 * index));
  return bytes;
}

export function zipOf(files: Record<string, string>, checksumOf: (text: string) => number = crc32) {
  let [body, directory] = [Buffer.alloc(0), Buffer.alloc(0)];
  for (const [name, text] of Object.entries(files)) {
    const packed = deflateRawSync(text);
    const header = Buffer.concat([
      Buffer.from([20, 0, 0, 0, 8, 0]),
      words(0, checksumOf(text), packed.length, Buffer.byteLength(text), name.length),
    ]);
    const listed = [words(0x02014b50), Buffer.alloc(2), header, Buffer.alloc(10), words(body.length)];
    directory = Buffer.concat([directory, ...listed, Buffer.from(name)]);
    body = Buffer.concat([body, words(0x04034b50), header, Buffer.from(name), packed]);
  }
  const end = words(0x06054b50, 0, Object.keys(files).length * 0x10001, directory.length, body.length);
  return Buffer.concat([body, directory, end, Buffer.alloc(2)]);
}
