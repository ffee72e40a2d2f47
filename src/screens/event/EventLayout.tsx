import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../utils/numbers/interpolation';
import { Divider } from '../shared/components/Divider';
import { ExpandingSheet } from '../shared/components/ExpandingSheet';
import { Fill } from '../shared/components/Fill';
import { useMeasured } from '../shared/hooks/useMeasured';
import { size, spacing } from '../shared/theme/theme';

/** On a small phone the map takes more than its share, or its buttons and legend would cover it. */
const MAP_HEIGHT = { share: 0.39, min: 280, maxShare: 0.5 };

interface Props {
  map: ReactNode;
  heading: ReactNode;
  footer: ReactNode;
}

/** A map above a sheet that rises to just below the map's buttons when it is pulled or scrolled. */
export function EventLayout({ map, heading, footer, children }: PropsWithChildren<Props>): ReactNode {
  const buttonsHeight = useSafeAreaInsets().top + size.touchTarget + spacing.lg;
  // The window is only a first guess, so that the record need not wait for a layout.
  const [height, measureHeight] = useMeasured('height', useWindowDimensions().height);
  const [isExpanded, setIsExpanded] = useState(false);
  const mapHeight = Math.round(
    clamp(height * MAP_HEIGHT.share, MAP_HEIGHT.min, height * MAP_HEIGHT.maxShare),
  );
  return (
    <Fill onLayout={measureHeight}>
      <View style={{ height: mapHeight }}>{map}</View>
      <ExpandingSheet
        restingHeight={height - mapHeight}
        expandedHeight={height - buttonsHeight}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
        header={heading}
      >
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.details}
          onScrollEndDrag={({ nativeEvent }) => setIsExpanded(nativeEvent.contentOffset.y > 0)}
        >
          {children}
        </ScrollView>
        <Divider />
        {footer}
      </ExpandingSheet>
    </Fill>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
