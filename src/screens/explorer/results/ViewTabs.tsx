import type { ReactNode } from 'react';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useWording } from '../../shared/hooks/useWording';
import { themedStyles } from '../../shared/theme/theme';

const VIEWS = ['list', 'story'] as const;

export type ResultsView = (typeof VIEWS)[number];

export function ViewTabs({
  view,
  onChoose,
}: {
  view: ResultsView;
  onChoose: (view: ResultsView) => void;
}): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Row role="tablist">
      {VIEWS.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === view}
          onPress={() => onChoose(option)}
          style={[styles.tab, option === view && styles.selected]}
        >
          <Text variant="label" color={option === view ? 'accent' : 'textSecondary'}>
            {t(`explorer:view.${option}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
