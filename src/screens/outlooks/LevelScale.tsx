import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Wording } from '../../utils/i18n/wording';
import { RISK_CATEGORIES, type Outlook } from '../../utils/outlooks/outlook';
import type { PlaceRisk } from '../../utils/outlooks/riskAt';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing, themedStyles, tokens } from '../shared/theme/theme';
import { inkOn } from './inkOn';

interface Props {
  outlook: Outlook;
  risk: PlaceRisk | null;
}

interface Step {
  mark: string;
  name?: string;
  fill: string;
  isHere: boolean;
}

/** All six categories, or the chances that are on this map. */
function stepsOf({ outlook, risk }: Props, { t }: Wording): Step[] {
  if (outlook.layer === 'categorical') {
    return RISK_CATEGORIES.map((category, level) => ({
      mark: level === 0 ? '–' : String(level),
      name: t(`outlooks:category.${category}.name`),
      fill: tokens.outlook[category].fill,
      isHere: category === risk?.category,
    }));
  }
  const chances = outlook.areas.filter(level => level.kind === 'probability');
  return [...new Map(chances.map(({ percent, fill }) => [percent, fill]))].map(([percent, fill]) => ({
    mark: t('outlooks:percent', { percent }),
    fill,
    isHere: percent === risk?.probabilityPct,
  }));
}

/** The legend's colors, with the place's own level ringed. */
export function LevelScale(props: Props): ReactNode {
  const wording = useWording();
  const styles = useStyles();
  const steps = stepsOf(props, wording);
  if (steps.length === 0) return null;
  return (
    <Row gap="xs" role="group" aria-label={wording.t('outlooks:legend')}>
      {steps.map(({ mark, name, fill, isHere }) => (
        <View key={mark} accessible style={styles.step}>
          <View style={[styles.swatch, { backgroundColor: fill }, isHere && styles.ringed]}>
            <Text variant="caption" color={inkOn(fill)}>
              {mark}
            </Text>
          </View>
          {name !== undefined && (
            <Text
              variant="caption"
              color={isHere ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Sized from their names up, so that a narrow phone gives the longer ones more room.
  step: { flexGrow: 1, flexShrink: 1, minWidth: 36, maxWidth: 58, alignItems: 'center', gap: spacing.xs },
  swatch: {
    alignSelf: 'stretch',
    alignItems: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  ringed: { borderColor: colors.text },
}));
