import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../shared/components/Panel';
import { readableColumn, spacing } from '../../shared/theme/theme';
import { PlayControls } from './PlayControls';
import { Readouts, type Figure } from './Readouts';
import { Scrubber } from './Scrubber';
import { TimelineKey, type KeyEntry } from './TimelineKey';
import type { Player } from './usePlayer';

export interface PanelWords {
  clock: Figure;
  progress: Figure;
  /** The labels of the timeline's two ends. */
  ends: [string, string];
}

interface Props extends PanelWords {
  player: Player;
  legend: KeyEntry[];
}

/** The clock and the controls. Its children are drawn along the timeline. */
export function PlayerPanel({
  player,
  clock,
  progress,
  ends,
  legend,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const spokenValue = [clock, progress].map(({ value, unit }) => `${value} ${unit}`).join(', ');
  return (
    <Panel style={styles.panel}>
      <View style={styles.content}>
        <Readouts clock={clock} progress={progress} />
        <Scrubber player={player} spokenValue={spokenValue} marks={children}>
          <TimelineKey ends={ends} entries={legend} />
        </Scrubber>
        <PlayControls player={player} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: '100%' },
  content: {
    ...readableColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
