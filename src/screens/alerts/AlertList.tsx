import { FlashList } from '@shopify/flash-list';
import { useTransition, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { placeLabel, type Place } from '../../utils/places/place';
import { AgencyCredit } from '../shared/alerts/AgencyCredit';
import { AlertCheckNotice } from '../shared/alerts/AlertCheckNotice';
import { StormMapLink } from '../shared/alerts/StormMapLink';
import type { LiveAlerts } from '../shared/alerts/useAlerts';
import { SafetyNotice } from '../shared/components/SafetyNotice';
import { SectionLabel } from '../shared/components/SectionLabel';
import { PlaceNotice } from '../shared/places/PlaceNotice';
import { readableColumn, spacing, useTheme } from '../shared/theme/theme';
import { AlertCard } from './AlertCard';
import { CheckedLine } from './CheckedLine';
import { NearbyWarnings } from './NearbyWarnings';
import { NoAlerts } from './NoAlerts';

export function AlertList({ place, live }: { place: Place; live: LiveAlerts }): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, startRefresh] = useTransition();
  const { timeZone } = place;
  const nearby = <NearbyWarnings warnings={live.nearby} timeZone={timeZone} />;
  const nearbyLeads = live.threat?.kind === 'nearby';
  return (
    <FlashList
      data={live.alerts}
      keyExtractor={alert => alert.id}
      // Holding the scroll position would put a new warning above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => startRefresh(live.refresh)}
          tintColor={colors.text}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <AlertCard alert={item} timeZone={timeZone} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <CheckedLine live={live} timeZone={timeZone} />
          <PlaceNotice />
          <AlertCheckNotice alerts={live} timeZone={timeZone} />
          {nearbyLeads && nearby}
          {nearbyLeads && live.alerts.length > 0 && <SectionLabel title={placeLabel(place)} />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <NoAlerts summary={live} />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.row, styles.footer]}>
          {!nearbyLeads && nearby}
          <StormMapLink />
          <SafetyNotice />
          <AgencyCredit agency={place.country} />
        </View>
      }
    />
  );
}

const column = { ...readableColumn, gap: spacing.cardGap, paddingHorizontal: spacing.gutter };

const styles = StyleSheet.create({
  header: column,
  row: { ...column, paddingTop: spacing.cardGap },
  empty: { minHeight: 260 },
  footer: { paddingBottom: spacing.lg },
});
