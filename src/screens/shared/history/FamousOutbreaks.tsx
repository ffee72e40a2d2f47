import type { ReactNode } from 'react';
import type { Outbreak } from '../../../utils/tornadoes/tornado';
import { ListCard } from '../components/ListCard';
import { Loading } from '../components/Loading';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';
import { OutbreakRow } from './OutbreakRow';

const deadliestFirst = (a: Outbreak, b: Outbreak): number => b.fatalities - a.fatalities;
const latestFirst = (a: Outbreak, b: Outbreak): number => Date.parse(b.startDate) - Date.parse(a.startDate);

/** Each opens in Explorer. A `limit` keeps the deadliest. */
export function FamousOutbreaks({ limit }: { limit?: number }): ReactNode {
  const { archive } = useServices();
  const outbreaks = useLoaded(archive.outbreaks);
  const sketches = useLoaded(archive.sketches)?.outbreaks;
  if (outbreaks === undefined) return <Loading />;
  const shown = [...outbreaks].sort(deadliestFirst).slice(0, limit).sort(latestFirst);
  return (
    <ListCard>
      {shown.map(outbreak => (
        <OutbreakRow key={outbreak.id} outbreak={outbreak} sketch={sketches?.[outbreak.id]} />
      ))}
    </ListCard>
  );
}
