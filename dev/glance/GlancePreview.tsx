import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { GlanceHost } from '../../src/api/glance/glanceHost';
import { hostOverPorts } from '../../src/api/glance/hostOverPorts';
import { useLoaded } from '../../src/screens/shared/hooks/useLoaded';
import type { Services } from '../../src/screens/shared/services';
import type { GlanceCard } from '../../src/utils/glance/glanceCard';
import { MINUTE_MS } from '../../src/utils/time/durations';
import { currentScenario } from '../devOptions';
import { askGlance, readPlaceOptions } from './askGlance';
import { RELOAD_CHANNEL } from './browserSurfaces';
import './preview.css';
import { Questions } from './Questions';
import { SurfaceGallery } from './SurfaceGallery';
import './surfaces.css';

/** A new host each time that the app reloads its surfaces, so that all that was read from it is read again. */
function useHost(services: Services): GlanceHost {
  const [host, setHost] = useState(() => hostOverPorts(services));
  useEffect(() => {
    const channel = new BroadcastChannel(RELOAD_CHANNEL);
    channel.onmessage = () => setHost(hostOverPorts(services));
    return () => channel.close();
  }, [services]);
  return host;
}

function ageLabel(ageMs: number): string {
  const minutes = Math.round(ageMs / MINUTE_MS);
  if (minutes < 60) return minutes === 0 ? 'New' : `${minutes} min`;
  return `${Number((minutes / 60).toFixed(1))} h`;
}

export function GlancePreview({ services }: { services: Services }): ReactNode {
  const host = useHost(services);
  const [placeId, setPlaceId] = useState('active');
  const [frameIndex, setFrameIndex] = useState(0);
  const places = useLoaded(
    useCallback(() => readPlaceOptions(host), [host]),
    { keepsPrevious: true },
  );
  const card = useLoaded(
    useCallback(() => askGlance<GlanceCard>(host, { ask: 'card', placeId }), [host, placeId]),
    { keepsPrevious: true },
  );
  const [first] = card?.frames ?? [];
  const scenario = currentScenario();

  return (
    <main className="preview">
      <h1>Widgets, watch and voice</h1>
      <p>
        <b>{scenario === 'live' ? 'Live data' : `Demo data: ${scenario}`}.</b> The card and the answers are
        the real ones. The views are browser likenesses of the native ones.{' '}
        <a href="/search">Choose a place</a> or go <a href="/home">back to the app</a>.
      </p>
      <div className="controls">
        <label>
          Widget place
          <select value={placeId} onChange={event => setPlaceId(event.target.value)}>
            {places?.map(({ id, label }) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          Age without a refresh
          <select value={frameIndex} onChange={event => setFrameIndex(Number(event.target.value))}>
            {first &&
              card?.frames.map(({ from }, index) => (
                <option key={from} value={index}>
                  {ageLabel(from - first.from)}
                </option>
              ))}
          </select>
        </label>
      </div>
      {first && <SurfaceGallery frame={card?.frames[frameIndex] ?? first} />}
      <Questions host={host} />
    </main>
  );
}
