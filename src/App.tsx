import { useCallback, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { createSources } from './api/createSources';
import { Shell } from './screens/navigation/Shell';
import { useLoaded } from './screens/shared/hooks/useLoaded';
import { ServicesContext, type Services } from './screens/shared/services';
import { openStore } from './store/openStore';
import { createI18n } from './utils/i18n/createI18n';
import { english } from './utils/i18n/english';

const i18n = createI18n(english);

export function App({ services }: { services: Services }): ReactNode {
  const withSources = useMemo(
    () => ({ ...services, ...createSources(services, services.modelChains) }),
    [services],
  );
  const store = useLoaded(useCallback(() => openStore(withSources), [withSources]));
  if (store === undefined) return null;
  return (
    <ServicesContext value={withSources}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <Shell />
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
