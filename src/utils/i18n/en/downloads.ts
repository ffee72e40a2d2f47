export const downloads = {
  toggle: 'Download for offline',
  running: 'Downloading · {{percent}}%',
  saved: 'Saved on this device',
  sourceFailed: 'Not downloaded. {{reason}}.',
  notSaved: 'Not downloaded. Free some space on this device and try again.',
  damaged: 'The saved copy could not be read. Download it again.',
} as const;
