import type { ReactNode } from 'react';
import { bandOf } from '../../../utils/potential/band';
import { Text, type TextVariant } from '../components/Text';
import { useWording } from '../hooks/useWording';

interface Props {
  score: number;
  isFloorUnchecked: boolean;
  variant: TextVariant;
}

/** The line that keeps a score from reading as an all-clear, when it could. */
export function ScoreCaveat({ score, isFloorUnchecked, variant }: Props): ReactNode {
  const { t } = useWording();
  if (!isFloorUnchecked && bandOf(score) !== 'low') return null;
  return (
    <Text variant={variant}>
      {t(isFloorUnchecked ? 'potential:floor.unchecked' : 'potential:lowIsNotSafe')}
    </Text>
  );
}
