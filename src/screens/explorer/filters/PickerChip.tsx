import { useState, type ReactNode } from 'react';
import { Chip } from '../../shared/components/Chip';
import { ModalSheet } from '../../shared/components/ModalSheet';
import { useWording } from '../../shared/hooks/useWording';

interface Props {
  name: string;
  /** Null while the filter is off, and the chip then shows its name. */
  value: string | null;
  isSelected?: boolean;
  children: (close: () => void) => ReactNode;
}

/** A chip that shows one filter and opens its picker. */
export function PickerChip({ name, value, isSelected = value !== null, children }: Props): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        opensPicker
        label={value ?? name}
        spokenLabel={t('explorer:chip', { name, value: value ?? t('explorer:any') })}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={name} onClose={close}>
          {children(close)}
        </ModalSheet>
      )}
    </>
  );
}
