const NOTABLE_FOLDER = 'assets/notable';

export const NOTABLE_FILES = {
  outbreaks: `${NOTABLE_FOLDER}/outbreaks.csv`,
  tornadoes: `${NOTABLE_FOLDER}/tornadoes.csv`,
  /** Apart from the others, because its license is non-commercial. */
  ntpTornadoes: `${NOTABLE_FOLDER}/tornadoes-ntp.csv`,
  shapes: `${NOTABLE_FOLDER}/shapes.csv`,
};
