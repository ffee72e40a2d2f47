import { APP_SCHEME } from '../../src/utils/glance/appLink';

export const APP_ID = 'app.stormwake';
export const SCHEME_NAME = APP_SCHEME.replace('://', '');
