const DIRECTIONS = /^(Near |([\d.]+ km )?[NSEW]{1,3} +(of )?)/;
const AFTER_FIRST_NAME = /(\s+(to|-|\/)\s|\s*[(#,]).*/;
const WINDOWS_APOSTROPHE_AS_LATIN_1 = '\u0092';

/** The bare first name in "16 km S of Morden", "Edmonton #1", "Alma to Hillsburgh" or "L. Erie (Erieau)". */
export function canadianPlace(phrase: string): string {
  return phrase
    .replace(DIRECTIONS, '')
    .replace(AFTER_FIRST_NAME, '')
    .replace(/^L\.? /, 'Lake ')
    .replaceAll(WINDOWS_APOSTROPHE_AS_LATIN_1, '’');
}
