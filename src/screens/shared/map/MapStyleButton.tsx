import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MAP_STYLES, selectSettings, settingsChanged } from '../../../store/settingsSlice';
import { IconButton } from '../components/IconButton';
import { ModalSheet } from '../components/ModalSheet';
import { Segmented } from '../components/Segmented';
import { useWording } from '../hooks/useWording';

/** Changes the same setting as Settings does, without leaving the map. */
export function MapStyleButton(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { mapStyle } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="layers-outline" label={t('map:style.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={t('map:style.title')} onClose={() => setIsOpen(false)}>
          <Segmented
            options={MAP_STYLES}
            labelOf={option => t(`map:style.${option}`)}
            value={mapStyle}
            onChange={chosen => {
              dispatch(settingsChanged({ mapStyle: chosen }));
              setIsOpen(false);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
