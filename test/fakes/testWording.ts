import { createI18n } from '../../src/utils/i18n/createI18n';
import { english } from '../../src/utils/i18n/english';
import { createWording } from '../../src/utils/i18n/wording';
import { unitsForRegion } from '../../src/utils/units/units';

export function testWording({ region = 'US', uses24HourClock = false } = {}) {
  return createWording(createI18n(english).t, unitsForRegion(region), uses24HourClock);
}
