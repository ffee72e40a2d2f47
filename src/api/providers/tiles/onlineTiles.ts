import type { MapTiles, RadarService, TileLayer } from '../../mapPorts';
import { RADAR_SERVICES } from '../radar/radarServices';

function liveRadar(service: RadarService, credit: TileLayer['credit']): TileLayer {
  const { base, layer } = RADAR_SERVICES[service];
  const address =
    `${base}?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap&LAYERS=${layer}&STYLES=&CRS=EPSG:3857` +
    '&BBOX={bbox-epsg-3857}&WIDTH=256&HEIGHT=256&FORMAT=image/png&TRANSPARENT=true&TIME={time}';
  return { address, maxZoom: 8, credit };
}

/** The credits are the providers' own wording, so they are not translated. */
export const ONLINE_TILES: MapTiles = {
  streets: {
    address: 'https://tiles.openfreemap.org/planet',
    maxZoom: 14,
    credit: { short: '© OpenStreetMap', full: 'OpenFreeMap © OpenMapTiles, data from OpenStreetMap' },
  },
  imagery: [
    {
      // The layers of 2018 and later are licensed for non-commercial use only.
      address: 'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg',
      maxZoom: 14,
      credit: {
        short: 'EOX',
        full: 'Sentinel-2 cloudless, https://s2maps.eu, by EOX IT Services GmbH (contains modified Copernicus Sentinel data 2016 & 2017)',
      },
    },
    {
      address:
        'https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}',
      maxZoom: 16,
      bounds: [-125, 24, -66, 49.5],
      credit: { short: 'USGS', full: 'USDA, USGS The National Map' },
    },
  ],
  terrain: {
    address: 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
    maxZoom: 12,
    credit: { short: '© Mapterhorn', full: '© Mapterhorn, https://mapterhorn.com/attribution' },
  },
  liveRadar: {
    mrms: liveRadar('mrms', { short: 'NOAA', full: 'NOAA/NWS MRMS' }),
    geomet: liveRadar('geomet', { short: 'ECCC', full: 'Environment and Climate Change Canada' }),
  },
  pastRadar: {
    address:
      'https://mesonet.agron.iastate.edu/c/tile.py/1.0.0/ridge::USCOMP-{product}-{time}/{z}/{x}/{y}.png',
    maxZoom: 9,
    credit: {
      short: 'NWS, IEM',
      full: 'National Weather Service, via the Iowa Environmental Mesonet (Iowa State University)',
    },
  },
};
