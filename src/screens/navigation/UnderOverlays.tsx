import { useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { Fill } from '../shared/components/Fill';
import { CountOverlayContext } from '../shared/components/Overlay';

/** Keeps VoiceOver and TalkBack out of the screens while an overlay is open. A browser does so for `aria-modal`. */
export function UnderOverlays({ children }: PropsWithChildren): ReactNode {
  const [openCount, countOverlay] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <Fill
      collapsable={false}
      accessibilityElementsHidden={openCount > 0}
      importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
    >
      <CountOverlayContext value={countOverlay}>{children}</CountOverlayContext>
    </Fill>
  );
}
