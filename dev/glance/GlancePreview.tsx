import type { Services } from '../../src/screens/shared/services';

export function GlancePreview(_props: { services: Services }): null {
  return null;
}
