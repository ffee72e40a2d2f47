/** The words of a name or a query, without case, accents or punctuation. */
export function nameWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻ]/g, '')
    .replace(/œ/g, 'oe');
  return plain.match(/[a-z\d]+/g) ?? [];
}

/** Has no spaces either, since people write both "LaGrange" and "La Grange". */
export function nameKey(text: string): string {
  return nameWords(text).join('');
}
