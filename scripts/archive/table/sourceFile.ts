import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { errorMessage } from '../../assets/command';

export interface SourceFile {
  /** Its path or address. */
  name: string;
  text: string;
}

export function toSourceFile(name: string, bytes: Buffer): SourceFile {
  try {
    return { name, text: new TextDecoder().decode(name.endsWith('.gz') ? gunzipSync(bytes) : bytes) };
  } catch (cause) {
    throw new Error(`${name}: it cannot be unzipped (${errorMessage(cause)})`, { cause });
  }
}

export function readSourceFile(path: string): SourceFile {
  return toSourceFile(path, readFileSync(path));
}
