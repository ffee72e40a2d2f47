import type { sources } from '../../utils/i18n/en/sources';
import type { TornadoSource } from '../../utils/tornadoes/tornado';

export interface Credit {
  key: keyof typeof sources.credit;
  license?: keyof typeof sources.license;
  licenseUrl?: string;
  /** The part of the archive that it supplies, whose last date is shown. */
  source?: TornadoSource;
}

export const CREDITS: Record<'history' | 'live', Credit[]> = {
  history: [
    { key: 'spc', source: 'spc', license: 'publicDomain' },
    { key: 'ncei', source: 'ncei', license: 'publicDomain' },
    {
      key: 'eccc',
      source: 'eccc',
      license: 'canada',
      licenseUrl: 'https://open.canada.ca/en/open-government-licence-canada',
    },
    {
      key: 'ntp',
      source: 'ntp',
      license: 'ccByNc',
      licenseUrl: 'https://creativecommons.org/licenses/by-nc/4.0/',
    },
    { key: 'surveys', license: 'publicDomain' },
    { key: 'warnings', license: 'publicDomain' },
  ],
  live: [
    { key: 'nws', license: 'publicDomain' },
    { key: 'outlooks', license: 'publicDomain' },
    { key: 'models', license: 'publicDomain' },
    { key: 'canada' },
  ],
};
