import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { answerDismissed, type ShownAnswer } from '../../store/answerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MINUTE_MS } from '../../utils/time/durations';
import { Icon } from '../shared/components/Icon';
import { IconButton } from '../shared/components/IconButton';
import { Text } from '../shared/components/Text';
import { useBottomInset } from '../shared/hooks/useBottomInset';
import { useClockSelector } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { radius, readableColumn, spacing, themedStyles } from '../shared/theme/theme';

/** An answer is not kept up to date, so "no active alerts" must be gone before the next routine check. */
const SHOWN_MS = 2 * MINUTE_MS;

function Banner({ sentence, routeName, givenAtMs }: ShownAnswer): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  const inset = useBottomInset();
  const isOld = useClockSelector(nowMs => nowMs - givenAtMs >= SHOWN_MS);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        if (navigation.getCurrentRoute()?.name !== routeName) dispatch(answerDismissed());
      }),
    [navigation, routeName, dispatch],
  );

  if (isOld) return null;
  return (
    // The screen above still leaves room for the home bar, which the banner takes over.
    <View
      role="status"
      style={[styles.banner, { marginTop: -inset, paddingBottom: Math.max(inset, spacing.sm) }]}
    >
      <View style={styles.card}>
        <View style={styles.icon}>
          <Icon name="waveform" color="accent" />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
          <Text variant="footnote" testID="ask-sentence">
            {sentence}
          </Text>
        </ScrollView>
        <IconButton
          icon="close"
          look="plain"
          label={t('glance:closeAnswer')}
          onPress={() => dispatch(answerDismissed())}
          style={styles.close}
        />
      </View>
    </View>
  );
}

/** The last answer, below the screen that it opened. It takes room from that screen and covers none of it. */
export function AnswerBanner(): ReactNode {
  const answer = useAppSelector(state => state.answer);
  return answer && <Banner {...answer} />;
}

const useStyles = themedStyles(({ colors }) => ({
  banner: { maxHeight: '25%', padding: spacing.sm, backgroundColor: colors.tabBar },
  card: {
    ...readableColumn,
    flexDirection: 'row',
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  icon: { padding: spacing.sm + 2 },
  words: { paddingVertical: spacing.md },
  close: { alignSelf: 'flex-start' },
}));
