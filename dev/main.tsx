import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { deferred } from '../src/screens/shared/components/deferred';
import { createDevServices } from './createDevServices';
import { currentScenario, takeOptionsFromAddress } from './devOptions';
import { DevFrame } from './frame/DevFrame';
import { PREVIEW_PATH } from './frame/DevPanel';

const GlancePreview = deferred(async () => (await import('./glance/GlancePreview')).GlancePreview);

takeOptionsFromAddress();
const scenario = currentScenario();
const services = createDevServices(scenario);

createRoot(document.getElementById('root') as HTMLElement).render(
  location.pathname === PREVIEW_PATH ? (
    <GlancePreview services={services} />
  ) : (
    <DevFrame scenario={scenario}>
      <App services={services} />
    </DevFrame>
  ),
);
