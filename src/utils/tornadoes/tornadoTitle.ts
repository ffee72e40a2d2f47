import type { Translate } from '../i18n/createI18n';
import type { TornadoRecord } from './tornado';

export function tornadoTitle(t: Translate, { name, nearPlace }: TornadoRecord): string {
  return name ?? t('tornadoes:near', { place: nearPlace });
}
