import type { sources } from '../../utils/i18n/en/sources';

/** Every host that the app contacts, under how much of a position it is told. */
export const CONTACTED_HOSTS: { sees: keyof typeof sources.sees; hosts: string[] }[] = [
  { sees: 'place', hosts: ['api.weather.gov', 'api.weather.gc.ca'] },
  { sees: 'area', hosts: ['nomads.ncep.noaa.gov'] },
  { sees: 'areaAndView', hosts: ['geo.weather.gc.ca'] },
  { sees: 'pathAndView', hosts: ['mesonet.agron.iastate.edu', 'iem.weather.im'] },
  {
    sees: 'view',
    hosts: [
      'tiles.openfreemap.org',
      'tiles.maps.eox.at',
      'basemap.nationalmap.gov',
      'tiles.mapterhorn.com',
      'opengeo.ncep.noaa.gov',
    ],
  },
  { sees: 'nothing', hosts: ['www.spc.noaa.gov', 'mapservices.weather.noaa.gov'] },
];
