import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { vtecNumber } from './iemAddresses';

const START_OF_PRODUCT = '\x01';
const END_OF_PRODUCT = '\x03';
const PHENOMENA = { tornado: 'TO', severe: 'SV' } as const;
const ANY_VTEC_CODE = /\.[A-Z]{2}\.W\.\d{4}\./;

/** From the WMO heading to the closing lines. An error page lacks the one, and a reply cut short the other. */
const WHOLE_PRODUCT = /[A-Z]{4}\d\d [A-Z]{4} \d{6}[\s\S]+(LAT\.\.\.LON|\$\$)/;

/** Picks a warning's own text out of a reply, which holds every product its office sent in that minute. */
export function productText(
  reply: string,
  { kind, number }: Pick<HistoricWarning, 'kind' | 'number'>,
): string | null {
  if (!WHOLE_PRODUCT.test(reply)) throw new Error('The reply is not a whole product');
  const products = reply
    .split(END_OF_PRODUCT)
    .map(product => product.replaceAll(START_OF_PRODUCT, '').trim())
    .filter(product => product !== '');
  return (
    products.find(product => product.includes(`.${PHENOMENA[kind]}.W.${vtecNumber(number)}.`)) ??
    products.find(product => !ANY_VTEC_CODE.test(product)) ??
    null
  );
}
