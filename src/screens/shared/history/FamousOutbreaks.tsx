import type { ReactNode } from 'react';
import type { Outbreak } from '../../../utils/tornadoes/tornado';
import { ListCard } from '../components/ListCard';
import { Loading } from '../components/Loading';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';
import { OutbreakRow } from './OutbreakRow';

const deadliestFirst = (a: Outbreak, b: Outbreak): number => b.fatalities - a.fatalities;
const latestFirst = (a: Outbreak, b: Outbreak): number => Date.parse(b.startDate) - Date.parse(a.startDate);

interface Props {
  /** Keeps this many of the deadliest. */
  limit?: number;
  /** Keeps those whose id is here. */
  among?: (string | null)[];
}

/** Each opens in Explorer. */
export function FamousOutbreaks({ limit, among }: Props): ReactNode {
  const { archive } = useServices();
  const outbreaks = useLoaded(archive.outbreaks);
  const sketches = useLoaded(archive.sketches)?.outbreaks;
  if (outbreaks === undefined) return <Loading />;
  const shown = outbreaks
    .filter(({ id }) => among?.includes(id) ?? true)
    .sort(deadliestFirst)
    .slice(0, limit)
    .sort(latestFirst);
  return (
    <ListCard>
      {shown.map(outbreak => (
        <OutbreakRow key={outbreak.id} outbreak={outbreak} sketch={sketches?.[outbreak.id]} />
      ))}
    </ListCard>
  );
}
