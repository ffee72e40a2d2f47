import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { Fill } from './Fill';

/** Counts an overlay in or out, so that what lies under one can be hidden from a screen reader. */
export const CountOverlayContext = createContext<(change: 1 | -1) => void>(() => undefined);

export interface OverlayProps {
  title: string;
  onClose: () => void;
}

/** Lays its children over the whole app for as long as it is rendered. Android's back button closes it. */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const navigation = useContext(NavigationContext);
  const isFocused = useIsFocused();
  const countOverlay = useContext(CountOverlayContext);

  useEffect(() => {
    countOverlay(1);
    return () => countOverlay(-1);
  }, [countOverlay]);

  useEffect(() => {
    // A link can open another screen underneath.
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
      <NavigationContext value={navigation}>
        <Fill role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          {children}
        </Fill>
      </NavigationContext>
    </Portal>
  );
}
