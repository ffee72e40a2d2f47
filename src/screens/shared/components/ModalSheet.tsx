import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';
import { spacing } from '../theme/theme';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
}

/**
 * A picker or a question over the whole app, open for as long as it is rendered. Its children
 * are drawn outside the navigator, so hand them callbacks rather than navigation hooks.
 */
export function ModalSheet({ title, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  const { KeyboardAvoider } = useServices();
  const { top } = useSafeAreaInsets();

  const isFocused = useIsFocused();

  useEffect(() => {
    // A link can open another screen under the sheet.
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoider style={[styles.backdrop, { paddingTop: top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Panel
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <Row spread style={styles.header}>
            <Text variant="headline" role="heading" style={styles.sheet}>
              {title}
            </Text>
            <IconButton look="plain" icon="close" label={t('common:close')} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Panel>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(5,9,14,0.6)' },
  sheet: { flexShrink: 1 },
  header: { paddingLeft: spacing.gutter, padding: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
