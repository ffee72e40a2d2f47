import { useEffect, useEffectEvent, useMemo } from 'react';
import { alertsFeed } from '../../../api/feeds/alertsFeed';
import { weatherFeed } from '../../../api/feeds/weatherFeed';
import { selectReading } from '../../../store/checkFeed';
import { useAppSelector } from '../../../store/hooks';
import type { Place } from '../../../utils/places/place';
import { MINUTE_MS } from '../../../utils/time/durations';
import { failureOf, mapValue } from '../../../utils/time/reading';
import { weatherAt } from '../../../utils/weather/weatherAt';
import type { WeatherSnapshot } from '../../../utils/weather/weatherSnapshot';
import { useNow } from '../hooks/useClockSelector';
import { useFeed, type LiveReading } from '../hooks/useFeed';

/** A place's weather, with its sun, moon and hours following the clock. */
export function useWeather(place: Place): LiveReading<WeatherSnapshot> {
  const { state, isChecking, refresh } = useFeed(weatherFeed, place);
  const nowMs = useNow(MINUTE_MS);

  // Fresh weather makes no request, so it takes the alerts' failure to learn that its source is out of reach.
  const isInDoubt = useAppSelector(root => failureOf(selectReading(root, alertsFeed, place).state) !== null);
  const confirm = useEffectEvent(refresh);
  useEffect(() => {
    if (isInDoubt) void confirm();
  }, [isInDoubt, place.lat, place.lon]);

  return {
    state: useMemo(() => mapValue(state, weather => weatherAt(weather, place, nowMs)), [state, place, nowMs]),
    isChecking,
    refresh,
  };
}
