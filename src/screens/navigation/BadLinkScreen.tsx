import type { ReactNode } from 'react';
import { DeadEnd } from '../shared/components/DeadEnd';
import { useWording } from '../shared/hooks/useWording';
import type { StackProps } from './routes';

export function BadLinkScreen({ route }: StackProps<'BadLink'>): ReactNode {
  const { t } = useWording();
  return <DeadEnd detail={t(`common:link.problem.${route.params.problem}`)} />;
}
