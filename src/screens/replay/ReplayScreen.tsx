import type { ReactNode } from 'react';
import type { StackProps } from '../navigation/routes';
import { DeadEnd } from '../shared/components/DeadEnd';
import { Loading } from '../shared/components/Loading';
import { useWording } from '../shared/hooks/useWording';
import { useTornado } from '../shared/warnings/useTornado';
import { OutbreakReplay } from './outbreak/OutbreakReplay';
import { useOutbreak } from './outbreak/useOutbreak';
import { TornadoReplay } from './tornado/TornadoReplay';

export function ReplayScreen({ route, navigation }: StackProps<'Replay'>): ReactNode {
  const { t } = useWording();
  const { id, mode = '2d', t: linkedFraction } = route.params;
  const event = useTornado(id);
  const outbreak = useOutbreak(id);
  // A link that arrives while this screen is open starts over.
  const key = `${id} ${linkedFraction}`;

  if (outbreak) return <OutbreakReplay key={key} onHand={outbreak} linkedFraction={linkedFraction} />;
  if (event) {
    return (
      <TornadoReplay
        key={key}
        event={event}
        linkedFraction={linkedFraction}
        mode={mode}
        onModeChange={chosen => navigation.setParams({ mode: chosen })}
      />
    );
  }
  if (event === undefined || outbreak === undefined) return <Loading />;
  return <DeadEnd title={t('replay:notFound.title')} detail={t('replay:notFound.detail')} />;
}
