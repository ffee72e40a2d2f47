import { useState, type ReactNode } from 'react';
import type { TileLayer } from '../../../api/mapPorts';
import { joinFacts } from '../../../utils/i18n/wording';
import { ModalSheet } from '../components/ModalSheet';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWording } from '../hooks/useWording';
import { radius, spacing, themedStyles } from '../theme/theme';

/** Names the providers of what the map shows, and opens their full credits. */
export function MapCredits({ credits }: { credits: TileLayer['credit'][] }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const names = joinFacts(...new Set(credits.map(({ short }) => short))) || t('map:credits.bundledShort');
  return (
    <>
      <Touchable
        aria-label={t('map:credits.open', { names })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.names}
        >
          {names}
        </Text>
      </Touchable>
      {isOpen && (
        <ModalSheet title={t('map:credits.title')} onClose={() => setIsOpen(false)}>
          {[...credits.map(({ full }) => full), t('map:credits.bundled')].map(credit => (
            <Text key={credit} selectable color="textSecondary">
              {credit}
            </Text>
          ))}
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.xs,
    maxWidth: '75%',
    justifyContent: 'flex-end',
  },
  names: {
    fontSize: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: `${colors.background}E0`,
  },
}));
