/** The National Weather Service refuses a request that names no app and contact. */
export const USER_AGENT = 'Stormwake/1.0 (stormwake.app)';
