import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { answerDismissed, type ShownAnswer } from '../../store/answerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MINUTE_MS } from '../../utils/time/durations';
import { IconButton } from '../shared/components/IconButton';
import { Text } from '../shared/components/Text';
import { useBottomInset } from '../shared/hooks/useBottomInset';
import { useClockSelector } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { spacing, themedStyles } from '../shared/theme/theme';

/** Shorter than the gap between alert checks, so that "no active alerts" never sits under a new warning. */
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
    <View role="status" style={[styles.banner, { marginTop: -inset, paddingBottom: inset }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
        <Text testID="ask-sentence">{sentence}</Text>
      </ScrollView>
      <IconButton
        icon="close"
        look="plain"
        label={t('glance:closeAnswer')}
        onPress={() => dispatch(answerDismissed())}
        style={styles.close}
      />
    </View>
  );
}

/** The last answer, below the screen that it opened. It takes room from that screen and covers none of it. */
export function AnswerBanner(): ReactNode {
  const answer = useAppSelector(state => state.answer);
  return answer && <Banner {...answer} />;
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    maxHeight: '24%',
    backgroundColor: colors.surfaceRaised,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
  },
  words: { paddingVertical: spacing.md, paddingLeft: spacing.gutter },
  close: { alignSelf: 'flex-start' },
}));
