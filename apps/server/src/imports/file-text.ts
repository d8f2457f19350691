import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, createGunzip } from 'node:zlib';

import yauzl from 'yauzl';

import { UserError } from '@/user-error';

export const MEGABYTE = 1024 * 1024;
const MOST_ZIP_ENTRIES = 100;
/** What zip files hold besides their data: folders, notes, and what macOS adds. */
const NOT_DATA = /\/$|^__MACOSX\/|(^|\/)(\.|(readme|licen[cs]e)[^/]*$)/i;

export interface InputFile {
  readonly path: string;
  readonly encoding: string;
}

async function onlyDataEntry(zip: yauzl.ZipFile): Promise<yauzl.Entry> {
  if (zip.entryCount > MOST_ZIP_ENTRIES) throw new UserError(`The zip holds over ${MOST_ZIP_ENTRIES} files.`);
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry: yauzl.Entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject)
  );
  const data = entries.filter(({ fileName }) => !NOT_DATA.test(fileName));
  const names = data.map(({ fileName }) => fileName);
  if (names.includes('[Content_Types].xml') || names.includes('mimetype')) {
    throw new UserError('It is a spreadsheet workbook. Save it as "CSV UTF-8" and import that.');
  }
  if (data[0] && data.length === 1) return data[0];
  throw new UserError(`A zip must hold one data file, and this one holds ${names.join(', ') || 'none'}.`);
}

async function* unzip(path: string): AsyncGenerator<Buffer> {
  const zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(path, { autoClose: false });
  try {
    const entry = await onlyDataEntry(zip);
    // yauzl leaves the checksum to its caller.
    let checksum = 0;
    for await (const chunk of await promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip))(entry)) {
      checksum = crc32(chunk as Buffer, checksum);
      yield chunk as Buffer;
    }
    if (checksum !== entry.crc32) throw new UserError('The zip is damaged: its checksum does not match.');
  } finally {
    zip.close();
  }
}

async function bytesOf(path: string): Promise<AsyncIterable<Buffer>> {
  if (!(await stat(path)).isFile()) throw new UserError('It is not a file.');
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(4), 0, 4, 0).finally(() => handle.close());
  const signature = buffer.toString('hex');
  if (signature === '504b0304' || signature === '504b0506') return unzip(path);
  if (!signature.startsWith('1f8b')) return createReadStream(path);
  // An error ends the last stream too, and so reaches its reader.
  return pipeline(createReadStream(path), createGunzip({ chunkSize: 64 * 1024 }), () => undefined);
}

function explain(error: unknown, encoding: string): UserError {
  if (error instanceof UserError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  const causes: Record<string, string> = {
    ENOENT: 'There is no such file.',
    ERR_ENCODING_NOT_SUPPORTED: `--encoding ${encoding} is not known. Try windows-1252 or utf-16le.`,
    ERR_ENCODING_INVALID_ENCODED_DATA: `It is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding, such as --encoding windows-1252 or --encoding utf-16le.`,
  };
  const fallback = code.startsWith('Z_') ? `It is damaged or cut short: ${message}.` : `It cannot be read: ${message}.`;
  return new UserError(causes[code] ?? fallback, { cause: error });
}

/** The text of a plain, gzipped or zipped file, piece by piece. The limit is on its unpacked size. */
export async function* textOf({ path, encoding }: InputFile, maxBytes: number): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    let size = 0;
    for await (const chunk of await bytesOf(path)) {
      size += chunk.length;
      if (size > maxBytes) throw new UserError(`It is larger than the limit of ${maxBytes / MEGABYTE} MB, unpacked.`);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw explain(error, encoding);
  }
}
