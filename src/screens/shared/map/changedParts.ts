import type { AppMessage, PageInput } from './protocol';

type Part = keyof PageInput;

/** Small enough to compare by value. An equal frame must not pull the map back from where the user moved it. */
const COMPARED_BY_VALUE: Part[] = ['frame', 'covered', 'look', 'radar'];

/** What to tell a page that knows `sent`, so that it shows `input`. Null when there is nothing to tell. */
export function changedParts(sent: Partial<PageInput>, input: PageInput): AppMessage | null {
  const hasChanged = (part: Part): boolean =>
    COMPARED_BY_VALUE.includes(part)
      ? JSON.stringify(sent[part]) !== JSON.stringify(input[part])
      : sent[part] !== input[part];
  const parts = (Object.keys({ ...sent, ...input }) as Part[]).filter(hasChanged);
  return parts.length === 0 ? null : Object.fromEntries(parts.map(part => [part, input[part] ?? null]));
}
