import type { IngredientKey } from '../../utils/potential/score';
import type { IconName } from '../shared/components/Icon';

export const INGREDIENT_ICONS: Record<IngredientKey, IconName> = {
  instability: 'arrow-up-bold-outline',
  shear: 'weather-windy',
  moisture: 'water-outline',
  lift: 'weather-lightning',
  reports: 'map-marker-alert-outline',
};
