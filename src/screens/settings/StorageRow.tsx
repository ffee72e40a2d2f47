import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { clearCache } from '../../store/clearCache';
import { useAppDispatch } from '../../store/hooks';
import { joinFacts, type Wording } from '../../utils/i18n/wording';
import { Button } from '../shared/components/Button';
import { ListRow } from '../shared/components/ListRow';
import { ModalSheet } from '../shared/components/ModalSheet';
import { Text } from '../shared/components/Text';
import { useDownloads } from '../shared/downloads/useDownloads';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';

function sizeText({ t, format }: Wording, bytes: number): string {
  return bytes < 1e6
    ? t('settings:storage.kilobytes', { size: format.number(Math.ceil(bytes / 1e3)) })
    : t('settings:storage.megabytes', { size: format.number(bytes / 1e6, 1) });
}

export function StorageRow(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { cache } = useServices();
  const dispatch = useAppDispatch();
  const downloads = useDownloads();
  const count = downloads.events.length;
  const [cacheBytes, setCacheBytes] = useState<number | null>(null);
  const [isAsking, setIsAsking] = useState(false);

  const measure = useCallback(
    () => void cache.prune().then(setCacheBytes, () => setCacheBytes(null)),
    [cache],
  );
  useFocusEffect(measure);

  const close = (): void => setIsAsking(false);
  const clear = (): void => void dispatch(clearCache()).then(close).then(measure);
  const used = cacheBytes !== null && sizeText(wording, cacheBytes + downloads.sizeBytes);

  return (
    <ListRow
      title={t('settings:storage.title')}
      detail={joinFacts(used, t('settings:storage.downloads', { count }))}
    >
      <Button look="text" label={t('settings:storage.clear')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ModalSheet title={t('settings:storage.confirmTitle')} onClose={close}>
          <Text color="textSecondary">
            {t('settings:storage.goes', { count })} {t('settings:storage.stays')}
          </Text>
          <Button look="destructive" label={t('settings:storage.confirm')} onPress={clear} />
          <Button look="secondary" label={t('common:cancel')} onPress={close} />
        </ModalSheet>
      )}
    </ListRow>
  );
}
