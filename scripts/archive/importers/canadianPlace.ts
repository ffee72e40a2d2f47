const DIRECTIONS = /^(Near |([\d.]+ km )?[NSEW]{1,3} +(of )?)/;
const AFTER_FIRST_NAME = /(\s+(to|-|\/)\s|\s*[(#,]).*/;

/** The bare first name in "16 km S of Morden", "Edmonton #1", "Alma to Hillsburgh" or "L. Erie (Erieau)". */
export function canadianPlace(phrase: string): string | null {
  const name = phrase
    .replace(DIRECTIONS, '')
    .replace(AFTER_FIRST_NAME, '')
    .replace(/^L\.? /, 'Lake ')
    // A Windows apostrophe, read as Latin-1.
    .replaceAll('\u0092', '’');
  return name || null;
}
