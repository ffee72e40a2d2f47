import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ingredient } from '../../utils/potential/potentialScore';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { Meter } from '../shared/components/Meter';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import { INGREDIENT_ICONS } from './ingredientIcons';

export function IngredientRow({
  ingredient: { key, value, unit, sub, text },
}: {
  ingredient: Ingredient;
}): ReactNode {
  const { t, format } = useWording();
  return (
    <Row testID={`ingredient-${key}`} style={styles.row}>
      <Icon name={INGREDIENT_ICONS[key]} size={20} />
      <Fill style={styles.words}>
        <Row spread wrap style={styles.title}>
          <Text variant="bodyStrong">{t(`potential:ingredient.${key}`)}</Text>
          <Text
            variant={sub === null ? 'footnote' : 'bodyStrong'}
            color={sub === null ? 'textSecondary' : 'text'}
          >
            {value}
            {unit !== '' && <Text variant="footnote" color="textSecondary">{` ${unit}`}</Text>}
          </Text>
        </Row>
        <Text variant="footnote" color="textSecondary">
          {text}
        </Text>
        {sub !== null && (
          <Row>
            <Fill>
              <Meter fraction={sub} />
            </Fill>
            <Text variant="caption" color="textSecondary" style={styles.sub}>
              {format.number(sub, 2)}
            </Text>
          </Row>
        )}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingTop: spacing.md, paddingBottom: spacing.sm },
  words: { gap: 2 },
  title: { rowGap: 0 },
  sub: { fontVariant: ['tabular-nums'] },
});
