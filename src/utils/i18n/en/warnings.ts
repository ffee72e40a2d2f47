export const warnings = {
  level: {
    severe: 'Severe Thunderstorm Warning',
    tornado: 'Tornado Warning',
    pds: 'PDS Tornado Warning',
    emergency: 'Tornado Emergency',
  },
  short: { severe: 'Severe', tornado: 'Warning', pds: 'PDS', emergency: 'Emergency' },
  meaning: {
    pds: 'PDS stands for Particularly Dangerous Situation: forecasters expected considerable damage.',
    emergency:
      'A Tornado Emergency is the gravest warning: a severe threat to life, with catastrophic damage.',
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
    office: 'NWS office {{office}} · No. {{number}}',
    issued: 'Issued',
    expired: 'Expired',
    replaced: 'Replaced by an update',
    map: 'Map of the warned area and the tornado’s path',
    text: 'Original text',
    textNotLoaded: 'Text not loaded',
    textNotOnRecord: 'The text of this warning is not on record',
    open: 'Open in archive',
    openFailed: 'The browser could not be opened.',
    credit: 'National Weather Service, via the Iowa Environmental Mesonet (Iowa State University)',
  },
} as const;
