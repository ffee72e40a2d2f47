export const units = {
  symbol: { mi: 'mi', km: 'km', yd: 'yd', m: 'm', mph: 'mph', kmh: 'km/h' },
  spoken: {
    mi_one: '{{value}} mile',
    mi_other: '{{value}} miles',
    km_one: '{{value}} kilometer',
    km_other: '{{value}} kilometers',
    yd_one: '{{value}} yard',
    yd_other: '{{value}} yards',
    m_one: '{{value}} meter',
    m_other: '{{value}} meters',
    mph_one: '{{value}} mile per hour',
    mph_other: '{{value}} miles per hour',
    kmh_one: '{{value}} kilometer per hour',
    kmh_other: '{{value}} kilometers per hour',
  },
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    daysHours: '{{days}} d {{hours}} h',
  },
  clock: { am: '{{time}} am', pm: '{{time}} pm' },
} as const;
