import { IEM_ORIGIN } from '../../../src/api/providers/iem/iemAddresses';
import type { DemoAgency, DemoReply } from '../scenario';
import { LINE_PATH, lineReply, NO_RECORD, readLineQuery, rowsOnLine, TEXT_PATH } from './lineQuery';
import { showcaseWarnings, STAND_IN_TEXT } from './showcaseWarnings';

/** Null without recordings, or without a dev server to ask for them, as under Jest. */
async function fromRecordings({ pathname, search }: URL): Promise<DemoReply | null> {
  if (typeof document === 'undefined') return null;
  const response = await fetch(pathname + search).catch(() => null);
  if (response === null) return NO_RECORD;
  return response.status === 204 ? null : { status: response.status, body: await response.text() };
}

function fromShowcases(url: URL): DemoReply {
  if (url.pathname !== LINE_PATH) return { status: 200, body: STAND_IN_TEXT };
  const query = readLineQuery(url);
  const rows = rowsOnLine(showcaseWarnings(query.startMs), query);
  return rows.length > 0 ? lineReply(rows) : NO_RECORD;
}

/** The warning archive. Its tornadoes are real, so unlike the other stand-ins it makes nothing up. */
export const iemAgency: DemoAgency = url =>
  url.origin === IEM_ORIGIN && (url.pathname === LINE_PATH || url.pathname.startsWith(TEXT_PATH))
    ? fromRecordings(url).then(reply => reply ?? fromShowcases(url))
    : undefined;
