import { useState, type ReactNode } from 'react';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { isInForce } from '../../../utils/replay/warnings/inForce';
import { Icon } from '../../shared/components/Icon';
import { ModalSheet } from '../../shared/components/ModalSheet';
import { Notice } from '../../shared/components/Notice';
import { Touchable } from '../../shared/components/Touchable';
import type { LiveReading } from '../../shared/hooks/useFeed';
import { useWording } from '../../shared/hooks/useWording';
import { radius, spacing, themedStyles } from '../../shared/theme/theme';
import { WarningsView } from '../../shared/warnings/WarningsView';
import { WarningRow } from './WarningRow';
import { CompactText } from '../CompactText';

interface Props {
  reading: LiveReading<HistoricWarning[]>;
  timeMs: number;
  timeZone: string;
  onOpen: (warningId: string) => void;
}

/** Opens the list of every warning along the path, which is how a screen reader reaches the polygons. */
export function WarningsButton({ reading, timeMs, timeZone, onOpen }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function rowsOf(warnings: HistoricWarning[]): ReactNode {
    if (warnings.length === 0) return <Notice icon="history" detail={t('replay:warnings.noneFound')} />;
    return warnings.map(warning => (
      <WarningRow
        key={warning.id}
        warning={warning}
        isCurrent={isInForce(warning, timeMs)}
        timeZone={timeZone}
        onPress={() => onOpen(warning.id)}
      />
    ));
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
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
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floating,
  },
}));
