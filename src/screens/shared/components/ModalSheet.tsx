import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';
import { spacing } from '../theme/theme';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Panel } from './Panel';
import { Row } from './Row';
import { Text } from './Text';

/** A picker or a question at the foot of the screen, open for as long as it is rendered. */
export function ModalSheet({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const { t } = useWording();
  const { KeyboardAvoider } = useServices();
  const { top } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoider style={[styles.backdrop, { paddingTop: top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Panel style={styles.shrinks}>
          <Row spread style={styles.header}>
            <Text variant="headline" role="heading" style={styles.shrinks}>
              {title}
            </Text>
            <IconButton look="plain" icon="close" label={t('common:close')} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Panel>
      </KeyboardAvoider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(5,9,14,0.6)' },
  shrinks: { flexShrink: 1 },
  header: { paddingLeft: spacing.gutter, padding: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
