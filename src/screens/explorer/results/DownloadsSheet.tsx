import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../shared/components/EmptyState';
import { ModalSheet } from '../../shared/components/ModalSheet';
import { useDownloads } from '../../shared/downloads/useDownloads';
import { useWording } from '../../shared/hooks/useWording';
import { spacing } from '../../shared/theme/theme';
import { TornadoRow } from '../TornadoRow';

export function DownloadsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { events } = useDownloads();
  return (
    <ModalSheet title={t('explorer:downloads.title')} onClose={onClose}>
      <View style={styles.fullWidth}>
        {events.map(event => (
          <TornadoRow key={event.id} tornado={event} />
        ))}
        {events.length === 0 && (
          <EmptyState
            icon="tray-arrow-down"
            title={t('explorer:downloads.emptyTitle')}
            detail={t('explorer:downloads.emptyDetail')}
          />
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.gutter } });
