import type { RadarService } from '../../mapPorts';

/** The two WMS servers. GeoMet's composite covers the U.S. as well as Canada. */
export const RADAR_SERVICES: Record<RadarService, { base: string; layer: string }> = {
  mrms: { base: 'https://opengeo.ncep.noaa.gov/geoserver/conus/conus_bref_qcd/ows', layer: 'conus_bref_qcd' },
  geomet: { base: 'https://geo.weather.gc.ca/geomet', layer: 'RADAR_1KM_RRAI' },
};
