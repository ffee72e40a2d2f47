import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { outlookFeed } from '../../api/feeds/outlookFeed';
import { productFor } from '../../utils/outlooks/outlook';
import type { Place } from '../../utils/places/place';
import { lastValue } from '../../utils/time/reading';
import { Fill } from '../shared/components/Fill';
import { Panel } from '../shared/components/Panel';
import { ReadingView } from '../shared/components/ReadingView';
import { useFeed } from '../shared/hooks/useFeed';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useWording } from '../shared/hooks/useWording';
import { PlaceNotice } from '../shared/places/PlaceNotice';
import { spacing } from '../shared/theme/theme';
import { OutlookFooter } from './OutlookFooter';
import { OutlookMap } from './OutlookMap';
import { OutlookPicker, type PickerProps } from './OutlookPicker';
import { OutlookSummary } from './OutlookSummary';

export function OutlookView({ place, choice, onChoose }: PickerProps & { place: Place }): ReactNode {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const product = productFor(choice.day, choice.layer);
  const reading = useFeed(outlookFeed, product, useIsFocused());
  const outlook = lastValue(reading.state);
  const [top, measureTop] = useMeasured('height');
  const [bottom, measureBottom] = useMeasured('height');
  return (
    <Fill style={styles.screen}>
      <OutlookMap product={product} areas={outlook?.areas} place={place} covered={{ top, bottom }} />
      <View onLayout={measureTop} style={[styles.picker, { paddingTop: insets.top }]}>
        <OutlookPicker choice={choice} onChoose={onChoose} />
      </View>
      <Panel onLayout={measureBottom} style={styles.panel}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.content, reading.state.status === 'loading' && styles.reserved]}
        >
          <PlaceNotice />
          <ReadingView reading={reading} failureTitle={t('outlooks:failed')} timeZone={place.timeZone}>
            {shown => <OutlookSummary outlook={shown} place={place} />}
          </ReadingView>
        </ScrollView>
        {outlook && <OutlookFooter outlook={outlook} timeZone={place.timeZone} />}
      </Panel>
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'space-between' },
  picker: { pointerEvents: 'box-none' },
  panel: { maxHeight: '54%' },
  content: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.md },
  // About the height of a summary, so that the map does not jump when one arrives.
  reserved: { minHeight: 222 },
});
