import { airFrom } from '../../../utils/potential/airFrom';
import { representativeAir } from '../../../utils/potential/boxRule';
import type { ModelEnvironment } from '../../../utils/potential/environment';
import type { GribMessage } from './grib2';
import { GRIB_FIELDS, type GribField } from './gribFields';
import type { NomadsModel } from './nomadsModels';

const ZERO_CELSIUS_K = 273.15;

/** Boils the box of cells around a place down to one environment. Throws if a field is missing. */
export function boxEnvironment(model: NomadsModel, messages: GribMessage[]): ModelEnvironment {
  const fields = new Map(messages.map(({ field, values }) => [field, values]));

  function valuesOf(field: GribField): number[] {
    const values = fields.get(GRIB_FIELDS[field]);
    if (values === undefined) throw new RangeError(`The model sent no ${field}`);
    return values;
  }

  const cells = valuesOf('cape').map((mlcape, index) => {
    const cell = (field: GribField): number => valuesOf(field)[index] ?? NaN;
    return airFrom({
      mlcape,
      mlcin: cell('cin'),
      tempC: cell('tempK') - ZERO_CELSIUS_K,
      dewpointC: cell('dewpointK') - ZERO_CELSIUS_K,
      ...model.winds(cell),
    });
  });
  const air = representativeAir(cells);
  if (air === undefined) throw new RangeError('The model sent no cells');
  return {
    ...air,
    maxReflectivityDbz: Math.max(...(fields.get(GRIB_FIELDS.wmoReflectivity) ?? valuesOf('reflectivity'))),
    maxUpdraftHelicity: model.hasUpdraftHelicity ? Math.max(...valuesOf('updraftHelicity')) : undefined,
  };
}
