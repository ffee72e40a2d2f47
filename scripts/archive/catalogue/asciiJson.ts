import { toAscii } from '../../map/toAscii';

export function asciiJson(value: unknown): string {
  return toAscii(JSON.stringify(value));
}
