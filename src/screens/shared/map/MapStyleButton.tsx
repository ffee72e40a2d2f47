import { useState, type ReactNode } from 'react';
import { deferred } from '../components/deferred';
import { IconButton } from '../components/IconButton';
import { ModalSheet } from '../components/ModalSheet';
import { useWording } from '../hooks/useWording';

const MapStylePicker = deferred(async () => (await import('../mapStyle/MapStylePicker')).MapStylePicker);

/** Changes the same setting as Settings does, without leaving the map. */
export function MapStyleButton(): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="layers-outline" label={t('map:style.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={t('map:style.title')} onClose={() => setIsOpen(false)}>
          <MapStylePicker />
        </ModalSheet>
      )}
    </>
  );
}
