/** The runs of letters and of digits in a name, without case or accents. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/ß/g, 'ss');
  return plain.match(/\p{L}+|\p{N}+/gu) ?? [];
}

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function nameKey(text: string): string {
  return wordsOf(text).join('');
}
