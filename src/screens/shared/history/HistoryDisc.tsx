import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { boundsAround } from '../../../utils/geo/bounds';
import type { Circle } from '../../../utils/geo/circle';
import type { Matches } from '../../../utils/tornadoes/catalogue/matches';
import { fitSquare, sketchTracks } from '../../../utils/tornadoes/sketch';
import { trackSetOf } from '../../../utils/tornadoes/trackSet';
import { radius, themedStyles, tokens } from '../theme/theme';
import { TrackThumbnail } from './TrackThumbnail';

/** A search circle in miniature. */
export function HistoryDisc({ matches, near }: { matches: Matches; near: Circle }): ReactNode {
  const styles = useStyles();
  const sketch = useMemo(
    () => sketchTracks(trackSetOf(matches), fitSquare(boundsAround(near.centre, near.radiusKm))),
    [matches, near],
  );
  return (
    <View style={styles.disc}>
      <TrackThumbnail sketch={sketch} size={84} />
      <View style={styles.centre} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: tokens.map[scheme].land,
  },
  centre: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
}));
