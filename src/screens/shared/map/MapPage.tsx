import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import type { MapHostHandle } from '../../../api/mapPorts';
import type { Assets } from '../../../api/ports';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';
import { changedParts } from './changedParts';
import { withContentPolicy } from './contentPolicy';
import type { PageInput, PageMessage } from './protocol';

interface Props {
  title: string;
  input: PageInput;
  isDrawn: boolean;
  onMessage: (message: PageMessage) => void;
  onLost: () => void;
}

async function readBasemap(assets: Assets): Promise<PageInput['basemap']> {
  const [detail, labels] = await Promise.all([assets.read('basemap/detail'), assets.read('basemap/labels')]);
  return { detail, labels };
}

/** One run of the map page, kept in step with `input`. */
export function MapPage({ title, input, isDrawn, onMessage, onLost }: Props): ReactNode {
  const { MapHost, assets, tiles } = useServices();
  const host = useRef<MapHostHandle>(null);
  const sent = useRef<Partial<PageInput>>({});
  const [readyCount, setReadyCount] = useState(0);

  const html = useLoaded(
    useCallback(async () => withContentPolicy(await assets.read('map/page'), tiles), [assets, tiles]),
  );
  const basemap = useLoaded(
    useCallback(async () => (isDrawn ? readBasemap(assets) : undefined), [assets, isDrawn]),
  );

  useEffect(() => {
    if (readyCount === 0) return;
    const whole = { ...input, basemap };
    const changes = changedParts(sent.current, whole);
    sent.current = whole;
    if (changes) host.current?.post(JSON.stringify(changes));
  }, [input, basemap, readyCount]);

  function receive(text: string): void {
    const message = JSON.parse(text) as PageMessage;
    onMessage(message);
    if (message.type !== 'ready') return;
    sent.current = {};
    setReadyCount(count => count + 1);
  }

  return html && <MapHost ref={host} html={html} title={title} onMessage={receive} onLost={onLost} />;
}
