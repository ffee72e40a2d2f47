import type { ReactNode } from 'react';
import { Fill } from '../../shared/components/Fill';
import { Icon } from '../../shared/components/Icon';
import { Row } from '../../shared/components/Row';
import { Segmented } from '../../shared/components/Segmented';
import { Touchable } from '../../shared/components/Touchable';
import { useWording } from '../../shared/hooks/useWording';
import { radius, size, themedStyles } from '../../shared/theme/theme';
import type { Player } from './usePlayer';

export function PlayControls({ player }: { player: Player }): ReactNode {
  const { t } = useWording();
  const action = player.isPlaying ? 'pause' : 'play';
  return (
    <Row>
      <Touchable aria-label={t(`replay:${action}`)} onPress={player[action]} style={useStyles().button}>
        <Icon name={action} color="onAccent" size={30} />
      </Touchable>
      <Fill>
        <Segmented
          options={player.speeds}
          value={player.playback.speed}
          labelOf={speed => t('replay:speed', { speed })}
          onChange={player.setSpeed}
        />
      </Fill>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
