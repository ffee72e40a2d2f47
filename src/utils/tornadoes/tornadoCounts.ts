import type { Wording } from '../i18n/wording';

/** "3,325 tornadoes" */
export function tornadoCount({ t, format }: Wording, count: number): string {
  return t('tornadoes:count', { count, value: format.number(count) });
}

/** "1 death" */
export function deathCount({ t, format }: Wording, count: number): string {
  return t('tornadoes:deaths', { count, value: format.number(count) });
}
