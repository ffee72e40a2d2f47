import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WarningBand } from '../../../utils/replay/warningBands';
import { radius, size } from '../../shared/theme/theme';
import { WARNING_LOOKS } from '../../shared/warnings/warningLooks';

export function WarningBands({ bands }: { bands: WarningBand[] }): ReactNode {
  return (
    <View style={styles.bands}>
      {bands.map(({ level, stretches }) => (
        <View key={level} testID="warning-band" style={styles.band}>
          {stretches.map(({ from, to }) => (
            <View
              key={from}
              style={[
                styles.stretch,
                {
                  left: `${from * 100}%`,
                  width: `${(to - from) * 100}%`,
                  backgroundColor: WARNING_LOOKS[level].stroke,
                },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { gap: 2 },
  band: { height: size.meter },
  stretch: { position: 'absolute', height: size.meter, borderRadius: radius.pill },
});
