import { formatWithMask } from 'react-native-mask-input';

import { dateMask, openMask, readDate, readPhone, readTime, toTypedDate } from '@/lib/typed-input';

const typeKeyByKey = (keys: string, mask = dateMask) =>
  [...keys].reduce((text, key) => formatWithMask({ text: text + key, mask }).masked, '');

describe('a date', () => {
  it.each([
    '05-03-1990',
    '5-3-1990',
    '5/3/1990',
    '05.03.1990',
    ' 5 3 1990 ',
    '05031990',
    '1990-03-05',
    '1990/3/5',
    '19900305',
    '5 March 1990',
    '5th of MAR. 1990',
    'March 5, 1990',
    '０５－０３－１９９０',
    '\u200e05–03–1990',
  ])('%p is 5 March 1990, pasted or typed', (text) => {
    expect(readDate(formatWithMask({ text, mask: dateMask }).masked)).toEqual({ value: '1990-03-05' });
    expect(readDate(typeKeyByKey(text))).toEqual({ value: '1990-03-05' });
  });

  it.each([
    ['  ', 'empty'],
    ['5-3-90', 'dateShortYear'],
    ['050390', 'dateShortYear'],
    ['03/25/1990', 'dateMonthFirst'],
    ['03251990', 'dateMonthFirst'],
    ['31-04-1990', 'dateImpossible'],
    ['29-02-2025', 'dateImpossible'],
    ['05-03-1890', 'dateImpossible'],
    ['05-03-19900', 'dateImpossible'],
    ['5-3', 'dateUnreadable'],
    ['1121990', 'dateUnreadable'],
    ['5 maart 1990', 'dateUnreadable'],
    ['5-3-1990 12:00', 'dateUnreadable'],
  ])('%p is refused as %s', (text, problem) => {
    expect(readDate(text)).toEqual({ problem });
  });

  it('gets its dashes once eight digits are typed', () => {
    expect(typeKeyByKey('0503199')).toBe('0503199');
    expect(typeKeyByKey('05031990')).toBe('05-03-1990');
  });

  it('reads back every stored day of a leap year', () => {
    for (let day = 1; day <= 366; day++) {
      const value = new Date(Date.UTC(2012, 0, day)).toISOString().slice(0, 10);
      expect(readDate(toTypedDate(value))).toEqual({ value });
      expect(readDate(value.replaceAll('-', ''))).toEqual({ value });
    }
  });
});

describe('a time', () => {
  it.each([
    ['8', 480],
    ['830', 510],
    ['08:30', 510],
    ['8.30', 510],
    ['130', 90],
    ['1730', 1050],
    ['5:30 PM', 1050],
    ['12am', 0],
    ['12 p.m.', 720],
    ['24:00', 1440],
  ])('%p is minute %d', (text, value) => {
    expect(readTime(text)).toEqual({ value });
  });

  it.each(['24:01', '25', '8:60', '8:5', '13pm', 'noon'])('%p is refused', (text) => {
    expect(readTime(text)).toEqual({ problem: 'timeUnreadable' });
  });
});

describe('a phone number', () => {
  it.each(['06 12345678', '+31 (0)6-1234 5678', '0044 7911 123456', '+1 (312) 555.0123'])('%p passes whole', (text) => {
    expect(readPhone(typeKeyByKey(text, openMask))).toEqual({ value: text });
  });

  it('loses the invisible marks of a copied contact', () => {
    const { masked } = formatWithMask({ text: '\u202a+31\u00a06\u00a012345678\u202c', mask: openMask });
    expect(readPhone(masked)).toEqual({ value: '+31 6 12345678' });
  });

  it('names a letter or too few digits', () => {
    expect(readPhone('O6 12345678')).toEqual({ problem: 'phoneLetters' });
    expect(readPhone('06 12')).toEqual({ problem: 'phoneShort' });
  });
});

it.each(['4331 BK', '4331bk', 'SW1A 1AA', '60614-1234', '100-0001'])('postcode %p can be typed', (text) => {
  expect(typeKeyByKey(text, openMask)).toBe(text);
});
