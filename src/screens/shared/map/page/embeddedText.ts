/** The data blocks that the build puts in the page, which the browser need not parse as script. */
export type EmbeddedName = 'worker' | 'outline';

export function embeddedText(name: EmbeddedName): string {
  return document.getElementById(name)?.textContent ?? '';
}
