import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { errorMessage } from '../../assets/command';

export interface SourceFile {
  /** Its path or address. */
  name: string;
  text: string;
}

export function readSourceFile(path: string): SourceFile {
  try {
    const bytes = readFileSync(path);
    return { name: path, text: new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes) };
  } catch (cause) {
    throw new Error(`${path}: ${errorMessage(cause)}`, { cause });
  }
}
