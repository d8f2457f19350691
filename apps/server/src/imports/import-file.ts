import { aedFormat } from '@/aeds/format';
import { loadAeds } from '@/aeds/load';
import { type ImportKind } from '@/db/imported-tables';
import { type Db } from '@/db/schema';
import { faqFormat } from '@/faq/format';
import { loadFaq } from '@/faq/queries';
import { GAZETTEER_FORMAT } from '@/gazetteer/format';
import { loadGazetteer } from '@/gazetteer/load';

import { type InputFile } from './file-text';
import { type Reporter, rowsOf } from './rows';

export interface ImportRequest extends InputFile {
  readonly kind: ImportKind;
  readonly source: string;
  /** Gives the public holidays in opening hours. */
  readonly country: string;
}

export interface Imported {
  readonly loaded: number;
  /** Of AEDs only. */
  readonly neverAssigned?: number;
}

/** Loads a file, all or nothing. A refusal is a UserError that speaks of the file as "it". */
export async function importFile(db: Db, request: ImportRequest, reporter: Reporter): Promise<Imported> {
  const { kind, source, country } = request;
  if (kind === 'aeds') return loadAeds(db, source, rowsOf(aedFormat(source), request, reporter), country);
  if (kind === 'gazetteer')
    return { loaded: await loadGazetteer(db, source, rowsOf(GAZETTEER_FORMAT, request, reporter)) };

  const items = [];
  for await (const item of rowsOf(faqFormat(), request, reporter)) items.push(item);
  await loadFaq(
    db,
    source,
    items.sort((a, b) => a.order - b.order)
  );
  return { loaded: items.length };
}
