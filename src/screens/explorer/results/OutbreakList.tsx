import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';
import { FamousOutbreaks } from '../../shared/history/FamousOutbreaks';
import { TornadoRow } from '../TornadoRow';

export function OutbreakList({ picked }: { picked: TornadoRecord | undefined }): ReactNode {
  return (
    <>
      {picked && <TornadoRow tornado={picked} isPicked />}
      <ScrollView>
        <FamousOutbreaks />
      </ScrollView>
    </>
  );
}
