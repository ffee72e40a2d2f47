import { deferred } from '../shared/components/deferred';

// Home and Explorer, where most visits begin, start with the app. These load when first opened.
export const AlertDetailScreen = deferred(
  async () => (await import('../alertDetail/AlertDetailScreen')).AlertDetailScreen,
);
export const AlertsScreen = deferred(async () => (await import('../alerts/AlertsScreen')).AlertsScreen);
export const AskScreen = deferred(async () => (await import('../ask/AskScreen')).AskScreen);
export const EventScreen = deferred(async () => (await import('../event/EventScreen')).EventScreen);
export const OutlooksScreen = deferred(
  async () => (await import('../outlooks/OutlooksScreen')).OutlooksScreen,
);
export const PotentialScreen = deferred(
  async () => (await import('../potential/PotentialScreen')).PotentialScreen,
);
export const ReplayScreen = deferred(async () => (await import('../replay/ReplayScreen')).ReplayScreen);
export const SearchScreen = deferred(async () => (await import('../search/SearchScreen')).SearchScreen);
export const SettingsScreen = deferred(
  async () => (await import('../settings/SettingsScreen')).SettingsScreen,
);
export const SourcesScreen = deferred(async () => (await import('../sources/SourcesScreen')).SourcesScreen);
export const StormMapScreen = deferred(
  async () => (await import('../stormMap/StormMapScreen')).StormMapScreen,
);
export const WarningDetailScreen = deferred(
  async () => (await import('../warningDetail/WarningDetailScreen')).WarningDetailScreen,
);
