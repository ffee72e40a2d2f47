import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Scenario } from '../demo/scenario';
import { DEV_PANEL_ID } from '../ports/browserLocation';
import { DevPanel } from './DevPanel';

/** A status bar and a home bar, so that screens have to keep clear of them here too. The label sits in the first. */
const INSETS = { top: 28, bottom: 10, left: 0, right: 0 };

export function DevFrame({ scenario, children }: PropsWithChildren<{ scenario: Scenario }>): ReactNode {
  return (
    <>
      <main className="phone">
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
        <button className="scenario-label" popoverTarget={DEV_PANEL_ID}>
          <span>{scenario === 'live' ? 'Live data' : 'Demo data'}</span>
          {scenario !== 'live' && <span className="tag-caveat"> · recorded warning tags are incomplete</span>}
        </button>
      </main>
      <DevPanel scenario={scenario} />
    </>
  );
}
