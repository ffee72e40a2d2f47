import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Point } from '../../../utils/geo/point';
import { useServices } from '../services';
import { tokens } from '../theme/theme';
import { MapControls, type MapButton } from './MapControls';
import { MapPage } from './MapPage';
import { MapPlaceholder } from './MapPlaceholder';
import { isRunning } from './pageLife';
import type { MapPress, MapScene, PageInput, PageMessage, TileStatus } from './protocol';
import { needsConnection, tileCredits } from './tilesInUse';
import { useMapLook } from './useMapLook';
import { usePageLife } from './usePageLife';

interface Props extends MapScene {
  /** What a screen reader says the map shows. */
  label: string;
  /** How much of each edge the screen's own controls cover. Framing, buttons and credits keep clear of it. */
  covered?: { top?: number; bottom?: number };
  buttons?: MapButton[];
  /** A small map in a scrolling page takes no gestures. */
  isStill?: boolean;
  /** The scene is on screen, or never can be. It is called again if the page has had to restart. */
  onReady?: () => void;
  onPress?: (press: MapPress) => void;
  onLongPress?: (point: Point) => void;
  onTileStatus?: (status: TileStatus) => void;
  style?: StyleProp<ViewStyle>;
}

export function MapView({
  label,
  covered: { top = 0, bottom = 0 } = {},
  buttons = [],
  isStill = false,
  hasTerrain = false,
  onReady,
  onPress,
  onLongPress,
  onTileStatus,
  style,
  ...scene
}: Props): ReactNode {
  const { tiles } = useServices();
  const look = useMapLook(hasTerrain);
  const [{ phase, run }, report] = usePageLife();
  const [tileStatus, setTileStatus] = useState<TileStatus>({});
  const [recentreCount, setRecentreCount] = useState(0);
  const input: PageInput = {
    ...scene,
    hasTerrain,
    look,
    tiles,
    recentreCount,
    covered: { top, bottom },
    buttonCount: buttons.length,
  };

  function receive(message: PageMessage): void {
    switch (message.type) {
      case 'press':
        return onPress?.(message.press);
      case 'longPress':
        return onLongPress?.(message.point);
      case 'tileStatus':
        setTileStatus(message.status);
        return onTileStatus?.(message.status);
      case 'ready':
        return receive({ type: 'tileStatus', status: {} });
      case 'drawn':
      case 'noWebGl':
        onReady?.();
        return report(message.type);
      default:
        return report(message.type);
    }
  }

  return (
    <View style={[{ backgroundColor: tokens.map[look.scheme].land }, style]}>
      <View style={[StyleSheet.absoluteFill, isStill && styles.still]}>
        {isRunning(phase) && (
          <MapPage
            key={run}
            title={label}
            input={input}
            isDrawn={phase === 'drawn'}
            onMessage={receive}
            onLost={() => report('lost')}
          />
        )}
      </View>
      <View style={[styles.clearPart, { top, bottom }]}>
        {phase === 'drawn' ? (
          <MapControls
            buttons={buttons}
            credits={tileCredits(input, tileStatus)}
            needsConnection={needsConnection(input, tileStatus)}
            onRecentre={() => setRecentreCount(count => count + 1)}
          />
        ) : (
          <MapPlaceholder phase={phase} onRetry={() => report('restarted')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  clearPart: { position: 'absolute', left: 0, right: 0, justifyContent: 'center', pointerEvents: 'box-none' },
});
