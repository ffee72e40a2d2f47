import type { ReactNode } from 'react';
import { SEARCH_RADIUS_KM } from '../../../utils/tornadoes/searchRadius';
import { useLoaded } from '../../shared/hooks/useLoaded';
import { useWording } from '../../shared/hooks/useWording';
import { useServices } from '../../shared/services';
import { ChoiceList } from './ChoiceList';
import { PickerChip } from './PickerChip';

type Radius = number | 'all';

const RADII: Radius[] = [
  SEARCH_RADIUS_KM.min,
  25,
  SEARCH_RADIUS_KM.standard,
  100,
  150,
  SEARCH_RADIUS_KM.max,
  'all',
];

/** Reads the whole catalogue while the user is choosing, so that even Everywhere answers at once. */
function Preload(): null {
  useLoaded(useServices().archive.preload);
  return null;
}

export function RadiusChip({
  radius,
  onChoose,
}: {
  radius: Radius;
  onChoose: (radius: Radius) => void;
}): ReactNode {
  const { t, format } = useWording();
  const labelOf = (option: Radius): string =>
    option === 'all' ? t('explorer:radius.everywhere') : format.distance(option).text;
  return (
    <PickerChip name={t('explorer:radius.title')} value={labelOf(radius)} isSelected={false}>
      {close => (
        <>
          <ChoiceList options={RADII} value={radius} labelOf={labelOf} onChoose={onChoose} onDone={close} />
          <Preload />
        </>
      )}
    </PickerChip>
  );
}
