import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandOf } from '../../../utils/potential/band';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { useTheme } from '../theme/theme';
import { bandTextColor } from './bandColors';

interface Props {
  score: number;
  /** For the number alone. */
  testID?: string;
}

/** The large number and its band. Children go under the band. */
export function ScoreFigure({ score, testID, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useWording();
  return (
    <Row gap="md" style={styles.shrinks}>
      <Row gap="xs" style={styles.figure}>
        <Text variant="score" testID={testID}>
          {score}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('potential:outOfTen')}
        </Text>
      </Row>
      <View style={styles.shrinks}>
        <Text variant="title" color={bandTextColor(score, useTheme().scheme)}>
          {t(`potential:band.${bandOf(score)}`)}
        </Text>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'baseline' }, shrinks: { flexShrink: 1 } });
