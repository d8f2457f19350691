import { MEGABYTE } from '@/imports/file-text';
import { BadRow, type Format } from '@/imports/format';
import { isObject } from '@/imports/json';
import { numberIn, textIn } from '@/imports/values';
import { UserError } from '@/user-error';

import { type FaqRow } from './built-in';

const COLUMNS = {
  question: ['question', 'q', 'vraag', 'questions', 'frage', 'title'],
  answer: ['answer', 'a', 'antwoord', 'answers', 'antwort', 'text'],
  order: ['order', 'position', 'volgorde'],
};

export interface OrderedFaqRow extends FaqRow {
  /** Rows without one come last. */
  readonly order: number;
}

/** An array, bare or as the only one in an object. */
function faqItems(document: unknown): (object | string)[] {
  const [items, ...others] = (isObject(document) ? Object.values(document) : [document]).filter(Array.isArray);
  if (!items || others.length > 0) throw new UserError('It must hold one array of {"question", "answer"} objects.');
  return items.map((item: unknown) => (isObject(item) ? item : 'it is not an object'));
}

/** For one reading of one file. */
export function faqFormat(): Format<keyof typeof COLUMNS, OrderedFaqRow> {
  const asked = new Set<string>();
  return {
    columns: COLUMNS,
    required: ['question', 'answer'],
    multiline: true,
    jsonItems: faqItems,
    maxBytes: MEGABYTE,
    maxRows: 10_000,

    toRow(cells) {
      const question = textIn(cells.question, 'question', 500);
      const answer = textIn(cells.answer, 'answer', 10_000);
      if (!question || !answer) throw new BadRow(`it has no ${question ? 'answer' : 'question'}`);
      const order = cells.order ? numberIn(cells.order, 'order') : Number.MAX_VALUE;
      if (asked.has(question)) throw new BadRow('it repeats an earlier question');
      asked.add(question);
      return { question, answer, order };
    },
  };
}
