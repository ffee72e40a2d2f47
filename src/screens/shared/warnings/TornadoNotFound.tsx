import type { ReactNode } from 'react';
import { isNotableOnly } from '../../../utils/tornadoes/recordCoverage';
import { DeadEnd } from '../components/DeadEnd';
import { useLoaded } from '../hooks/useLoaded';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';

export function TornadoNotFound(): ReactNode {
  const { t } = useWording();
  const manifest = useLoaded(useServices().archive.manifest);
  const detail = t(
    manifest && isNotableOnly(manifest) ? 'event:notFound.notableOnly' : 'event:notFound.detail',
  );
  return <DeadEnd title={t('event:notFound.title')} detail={detail} />;
}
