export const warnings = {
  level: {
    severe: 'Severe Thunderstorm Warning',
    tornado: 'Tornado Warning',
    pds: 'PDS Tornado Warning',
    emergency: 'Tornado Emergency',
  },
  short: { severe: 'Severe', tornado: 'Warning', pds: 'PDS', emergency: 'Emergency' },
  meaning: {
    pds: 'Particularly Dangerous Situation: forecasters expected considerable damage.',
    emergency: 'The gravest warning: a severe threat to life, with catastrophic damage.',
  },
  notLoaded: 'Warnings not loaded',
  notOnRecord: {
    title: 'Warning polygons are not on record',
    detail: 'The archive has them for the U.S. from October 2007. Warnings may still have been issued.',
  },
  detail: {
    title: 'Archived warning',
    unknown: 'Warning not found',
    unknownDetail: 'The archive has no such warning along this tornado’s path.',
    earlier: 'Earlier',
    later: 'Later',
    position: '{{position}} of {{total}}',
    office: 'NWS office {{office}} · No. {{number}}',
    issued: 'Issued',
    expired: 'Expired',
    replaced: 'Only this version ended then. Updates kept the warning in force until at least {{time}}.',
    text: 'Original text',
    textNotLoaded: 'Text not loaded',
    textNotOnRecord: 'The text of this warning is not on record',
    open: 'Open in archive',
  },
} as const;
