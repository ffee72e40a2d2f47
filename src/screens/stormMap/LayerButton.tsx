import type { ReactNode } from 'react';
import type { Wording } from '../../utils/i18n/wording';
import { failureOf, type ReadingState } from '../../utils/time/reading';
import { Icon } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { useWording } from '../shared/hooks/useWording';
import { radius, spacing, themedStyles, tokens } from '../shared/theme/theme';
import type { StormItem, StormLayer } from './stormItem';

interface Props {
  layer: StormLayer;
  state: ReadingState<StormItem[]>;
  onPress: () => void;
}

/** Null unless a count can be vouched for. Only a current check can vouch for a zero. */
function countOf(state: Props['state']): number | null {
  if (state.status === 'fresh') return state.value.length;
  return state.status === 'unconfirmed' && state.value.length > 0 ? state.value.length : null;
}

function doubtText({ t }: Wording, state: Props['state']): string {
  const failure = failureOf(state);
  if (failure === null) return t('common:loading');
  return t(failure.kind === 'notCovered' ? 'stormMap:notCovered' : 'stormMap:notChecked');
}

/** Counts one layer of the map, and opens it as a list. */
export function LayerButton({ layer, state, onPress }: Props): ReactNode {
  const wording = useWording();
  const styles = useStyles();
  const name = wording.t(`stormMap:${layer}.name`);
  const count = countOf(state);
  const status = count === null ? doubtText(wording, state) : wording.format.number(count);
  return (
    <Touchable aria-label={`${name}: ${status}`} onPress={onPress} style={styles.button}>
      <Row spread style={styles.status}>
        <Text variant={count === null ? 'label' : 'stat'}>{status}</Text>
        {count !== null && <Icon name="chevron-right" size={18} />}
      </Row>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  status: { minHeight: tokens.type.stat.lineHeight },
}));
