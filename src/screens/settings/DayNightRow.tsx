import type { ReactNode } from 'react';
import { useWording } from '../shared/hooks/useWording';
import { ChoiceRow } from './ChoiceRow';

const TIMES = ['day', 'night'] as const;

interface Props {
  title: string;
  isNight: boolean;
  onChange: (isNight: boolean) => void;
}

export function DayNightRow({ title, isNight, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <ChoiceRow
      title={title}
      options={TIMES}
      value={isNight ? 'night' : 'day'}
      labelOf={time => t(`settings:sky.${time}`)}
      onChange={time => onChange(time === 'night')}
    />
  );
}
