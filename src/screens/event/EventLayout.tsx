import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExpandingSheet } from '../shared/components/ExpandingSheet';
import { Fill } from '../shared/components/Fill';
import { size, spacing } from '../shared/theme/theme';

const MAP_SHARE = 0.4;

interface Props {
  map: ReactNode;
  heading: ReactNode;
}

/** A map above a sheet that can be pulled up to just below the map's buttons. */
export function EventLayout({ map, heading, children }: PropsWithChildren<Props>): ReactNode {
  const buttonsHeight = useSafeAreaInsets().top + size.touchTarget + spacing.lg;
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const [isExpanded, setIsExpanded] = useState(false);
  const mapHeight = Math.round(height * MAP_SHARE);
  return (
    <Fill onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height || height)}>
      <View style={{ height: mapHeight }}>{map}</View>
      <ExpandingSheet
        restingHeight={height - mapHeight}
        expandedHeight={height - buttonsHeight}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
        header={heading}
      >
        {children}
      </ExpandingSheet>
    </Fill>
  );
}
