/** Where the dev server answers from the recorded warnings. */
export const RECORDINGS_ROUTE = '/recorded-warnings';

/** Its status when there are no recordings on this machine. */
export const NO_RECORDINGS_STATUS = 204;
