import { type FaqItem } from '@cpr-alert/core';

import { type Db } from '@/db/schema';
import { stableId } from '@/imports/stable-id';
import { Staging } from '@/imports/staging';

import { BUILT_IN_FAQ, type FaqRow } from './built-in';

/** Replaces what the source held, all or nothing. */
export function loadFaq(db: Db, source: string, rows: readonly FaqRow[]): Promise<void> {
  return Staging.replace(db, { kind: 'faq', name: source }, async (staging) => {
    for (const { question, answer } of rows) await staging.add('faq', { question, answer });
  });
}

/** What was imported, else the built-in answers. Of two sources with one question, the newer answers it. */
export async function listFaq(db: Db): Promise<FaqItem[]> {
  const imported = await db
    .selectFrom('sources')
    .innerJoin('faq', 'faq.importId', 'sources.importId')
    .select(['question', 'answer'])
    .where('kind', '=', 'faq')
    .orderBy('publishedAt')
    .orderBy('name')
    .orderBy('seq')
    .execute();
  const answers = new Map((imported.length > 0 ? imported : BUILT_IN_FAQ).map((row) => [row.question, row.answer]));
  return [...answers].map(([question, answer], index) => ({
    id: stableId(`faq ${question}`),
    question,
    answer,
    order: index + 1,
  }));
}
