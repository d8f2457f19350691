import palettes from '@/lib/theme-colors.json';

const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (a: string, b: string) =>
  (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

const TONES = ['info', 'success', 'warning', 'error'];
const TEXT_ON_GROUND = [
  ...['ink', 'body', 'muted', ...TONES].flatMap((text) => ['page', 'card', 'inset'].map((ground) => [text, ground])),
  ...TONES.flatMap((tone) => [tone, 'body'].map((text) => [text, `${tone}-tint`])),
  ['card', 'primary'],
  ['card', 'info'],
  ['white', 'alarm'],
  ['white', 'go'],
];

it.each(Object.entries<Record<string, string>>(palettes))('keeps %s text at a contrast of 4.5', (_, palette) => {
  expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(palette[text!]!, palette[ground!]!) < 4.5)).toEqual([]);
});
