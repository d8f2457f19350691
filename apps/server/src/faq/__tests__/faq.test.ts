import { type FaqItem } from '@cpr-alert/core';
import { expect, test } from 'vitest';

import { startStory } from '@/__tests__/harness/story';
import { importInto } from '@/imports/__tests__/files';

async function start() {
  const story = await startStory({ town: false });
  const volunteer = await story.volunteer();
  return { story, faq: () => volunteer.call<FaqItem[]>('GET', '/faq') };
}

test('a new server has answers for those who are signed in', async () => {
  const { story, faq } = await start();
  const items = await faq();
  expect(new Set(items.map(({ id }) => id)).size).toBeGreaterThanOrEqual(10);
  expect(items.map(({ order }) => order)).toEqual(items.map((_, index) => index + 1));
  expect((await story.anonymous.request('GET', '/faq')).status).toBe(401);
});

test.each([
  ['CSV', 'question,answer\nWho?,"You, and\nyou"\nWhy?,<b>Time</b>'],
  [
    'a Dutch spreadsheet with an order',
    'FAQ\r\nVolgorde;Vraag;Antwoord\r\n10;Why?;<b>Time</b>\r\n2;Who?;"You, and\r\nyou"',
  ],
  ['JSON', '[{"question": "Who?", "answer": "You, and\\nyou"}, {"Question": "Why?", "Answer": "<b>Time</b>"}]'],
  ['wrapped JSON', '{"faq": [{"q": "Why?", "a": "<b>Time</b>"}, {"q": "Who?", "a": "You, and\\nyou", "order": 1}]}'],
])('%s replaces the built-in answers', async (_, file) => {
  const { story, faq } = await start();
  await importInto(story, 'faq', file);
  expect(await faq()).toMatchObject([
    { question: 'Who?', answer: 'You, and\nyou', order: 1 },
    { question: 'Why?', answer: '<b>Time</b>', order: 2 },
  ]);
});

test('sources add up, the newer answers a shared question, and a source replaces itself', async () => {
  const { story, faq } = await start();
  const answers = async () => (await faq()).map(({ answer }) => answer);
  await importInto(story, 'faq', 'question,answer\nA?,a1\nB?,b1', { source: 'national' });
  await importInto(story, 'faq', 'question,answer\nB?,b2\nC?,c2');
  expect(await answers()).toEqual(['a1', 'b2', 'c2']);
  await importInto(story, 'faq', 'question,answer\nD?,d3');
  expect(await answers()).toEqual(['a1', 'b1', 'd3']);
});

test('half or repeated questions are skipped, and a file of nothing else keeps the built-in answers', async () => {
  const { story, faq } = await start();
  const builtIn = await faq();
  await expect(importInto(story, 'faq', 'question,answer\nA?,')).rejects.toThrow('it has no answer');
  expect(await faq()).toEqual(builtIn);

  expect(await importInto(story, 'faq', 'question,answer\nA?,a\n,b\nA?,c')).toMatchObject({
    loaded: 1,
    skipped: ['row 3: it has no question', 'row 4: it repeats an earlier question'],
  });
});
