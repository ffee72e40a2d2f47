export const sources = {
  title: 'Data sources and privacy',
  summary: 'No account, no analytics, no data collected',
  privacy: {
    title: 'Privacy',
    promise:
      'Stormwake collects no data. It has no account, no analytics and no server. Your places, settings and downloads stay on this device, its widgets and your watch.',
    requests:
      'To fetch weather and maps it contacts the services below directly. Each sees your IP address, and as much of a position as is stated.',
  },
  sees: {
    place: 'The place, to about 100 m',
    area: 'The place, to about 10 km',
    view: 'The part of the map on screen',
    areaAndView: 'The place, to about 10 km, and the part of the map on screen',
    pathAndView: 'The path of a tornado that you open, and the part of the map on screen',
    nothing: 'No position',
  },
  history: 'Tornado history',
  live: 'Live weather',
  maps: 'Maps and places',
  through: 'Records through {{day}}',
  notableOnly: 'Notable tornadoes only in this build',
  license: {
    publicDomain: 'Public domain',
    canada: 'Open Government Licence – Canada',
    ccByNc: 'CC BY-NC 4.0, reformatted and corrected by Stormwake',
    ofl: 'SIL Open Font License 1.1; Apache License 2.0',
  },
  credit: {
    spc: { use: 'U.S. tornadoes from 1950', name: 'NOAA Storm Prediction Center' },
    ncei: {
      use: 'Recent U.S. tornadoes and official accounts',
      name: 'NOAA National Centers for Environmental Information',
    },
    eccc: { use: 'Canadian tornadoes, 1980–2009', name: 'Environment and Climate Change Canada' },
    ntp: { use: 'Canadian tornadoes from 2017', name: 'Northern Tornadoes Project, Western University' },
    surveys: { use: 'Damage surveys', name: 'National Weather Service Damage Assessment Toolkit' },
    warnings: {
      use: 'Past warnings and radar',
      name: 'National Weather Service, via the Iowa Environmental Mesonet (Iowa State University)',
    },
    nws: { use: 'U.S. alerts, weather and radar', name: 'NOAA National Weather Service' },
    outlooks: { use: 'Outlooks, discussions and storm reports', name: 'NOAA Storm Prediction Center' },
    models: { use: 'HRRR and GFS models', name: 'NOAA National Centers for Environmental Prediction' },
    canada: {
      use: 'Canadian alerts, weather, radar and models',
      name: 'Data Source: Environment and Climate Change Canada',
    },
    type: { use: 'Type and icons', name: 'Inter; Material Design Icons' },
  },
  bundledMap: 'Built-in map and city search',
  onlineMaps: 'Streets, imagery and terrain',
} as const;
