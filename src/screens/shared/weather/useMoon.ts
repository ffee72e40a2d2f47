import { HOUR_MS } from '../../../utils/time/durations';
import { moonAt, type Moon } from '../../../utils/weather/sunAndMoon';
import { useNow } from '../hooks/useClockSelector';

export function useMoon(): Moon {
  return moonAt(useNow(HOUR_MS));
}
