import { Fragment, useState, type ReactNode } from 'react';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { isInForce } from '../../../utils/replay/warnings/inForce';
import { Icon } from '../../shared/components/Icon';
import { ModalSheet } from '../../shared/components/ModalSheet';
import { Notice } from '../../shared/components/Notice';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { Touchable } from '../../shared/components/Touchable';
import type { LiveReading } from '../../shared/hooks/useFeed';
import { useWording } from '../../shared/hooks/useWording';
import { floatingPlate } from '../../shared/theme/plates';
import { radius, spacing, themedStyles } from '../../shared/theme/theme';
import { WarningsView } from '../../shared/warnings/WarningsView';
import { CompactText } from '../CompactText';
import type { Player } from '../player/usePlayer';
import { WarningRow } from './WarningRow';

interface Props {
  reading: LiveReading<HistoricWarning[]>;
  player: Player;
  timeZone: string;
  onOpen: (warningId: string) => void;
}

/** Opens the list of every warning along the path, which is how a screen reader reaches the polygons. */
export function WarningsButton({ reading, player, timeZone, onOpen }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function rowsOf(warnings: HistoricWarning[]): ReactNode {
    if (warnings.length === 0) return <Notice icon="history" detail={t('replay:warnings.noneFound')} />;
    const groups = [
      {
        title: t('replay:warnings.inForce', { time: format.time(player.timeMs, timeZone) }),
        isCurrent: true,
      },
      { title: t('replay:warnings.others'), isCurrent: false },
    ];
    return groups.map(({ title, isCurrent }) => {
      const rows = warnings.filter(warning => isInForce(warning, player.timeMs) === isCurrent);
      return (
        <Fragment key={title}>
          {rows.length > 0 && <SectionLabel title={title} />}
          {rows.map(warning => (
            <WarningRow
              key={warning.id}
              warning={warning}
              timeZone={timeZone}
              onPress={() => onOpen(warning.id)}
            />
          ))}
        </Fragment>
      );
    });
  }

  function openList(): void {
    player.pause();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable onPress={openList} style={styles.button}>
        <Icon name="format-list-bulleted" color="text" size={18} />
        <CompactText color="text">{t('replay:warnings.button')}</CompactText>
      </Touchable>
      {isOpen && (
        <ModalSheet title={t('replay:warnings.title')} onClose={() => setIsOpen(false)}>
          <WarningsView reading={reading} timeZone={timeZone}>
            {rowsOf}
          </WarningsView>
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    ...floatingPlate(colors),
  },
}));
