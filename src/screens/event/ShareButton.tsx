import { useState, type ReactNode } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { IconButton } from '../shared/components/IconButton';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';
import { shareContent } from './eventWords';

export function ShareButton({ event }: { event: TornadoRecord }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { share } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const open = (): void => void share.share(shareContent(wording, event)).catch(() => setHasFailed(true));
  return (
    <>
      <IconButton icon="export-variant" label={t('event:share')} onPress={open} />
      {hasFailed && (
        <Portal>
          <Snackbar visible onDismiss={() => setHasFailed(false)}>
            {t('event:shareFailed')}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}
