import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RiskDescription } from '../../utils/outlooks/describeRisk';
import type { Outlook } from '../../utils/outlooks/outlook';
import type { PlaceRisk } from '../../utils/outlooks/riskAt';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { radius, spacing, tokens } from '../shared/theme/theme';
import { useColor, type Color } from '../shared/theme/useColor';
import { inkOn } from './inkOn';

const PLAIN = { banner: 'surfaceRaised', onBanner: 'text' };

interface Props {
  outlook: Outlook;
  risk: PlaceRisk | null;
  description: RiskDescription;
}

function bannerColors({ areas }: Outlook, risk: PlaceRisk): { banner: Color; onBanner: Color } {
  if (risk.category) return tokens.outlook[risk.category];
  const chance = areas.find(level => level.kind === 'probability' && level.percent === risk.probabilityPct);
  return chance ? { banner: chance.fill, onBanner: inkOn(chance.fill) } : PLAIN;
}

export function RiskBanner({ outlook, risk, description }: Props): ReactNode {
  const { title, meaning, intensity, figure } = description;
  const { banner, onBanner } = risk ? bannerColors(outlook, risk) : PLAIN;
  return (
    <Row
      testID="outlook-risk"
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColor(banner) }]}
    >
      <Fill>
        <Text variant="title" color={onBanner}>
          {title}
        </Text>
        <Text variant="footnote" color={onBanner}>
          {meaning}
        </Text>
        {intensity !== undefined && (
          <Text variant="label" color={onBanner}>
            {intensity}
          </Text>
        )}
      </Fill>
      {figure && (
        <Text variant="display" color={onBanner}>
          {figure.value}
          <Text variant="footnote" color={onBanner}>{` ${figure.unit}`}</Text>
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.banner },
});
