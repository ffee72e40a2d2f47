export const map = {
  loading: 'Loading the map',
  recenter: 'Recenter the map',
  unavailable: 'The map cannot be shown',
  problem: {
    noWebGl: 'It needs WebGL 2 graphics. A system update may add them.',
    stalled: 'It is taking too long to start.',
    failed: 'It stopped working. Closing other apps may help.',
  },
  style: { title: 'Map style', standard: 'Standard', satellite: 'Satellite', hybrid: 'Hybrid' },
  credits: {
    title: 'Map credits',
    open: 'Map credits: {{names}}',
    bundledShort: 'Natural Earth · GeoNames',
    bundled:
      'Borders and the built-in map: Natural Earth and the U.S. Census Bureau. Place names: GeoNames, CC BY 4.0.',
  },
} as const;
