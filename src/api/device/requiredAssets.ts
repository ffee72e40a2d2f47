import type { Assets } from '../ports';

/** `assets/built/index.js`: a lazy `require` for each asset. */
export type AssetIndex = Partial<Record<string, () => string>>;

export function requiredAssets(index: AssetIndex): Assets {
  return {
    read(name) {
      const load = index[name];
      return load ? Promise.resolve(load()) : Promise.reject(new Error(`The app has no asset "${name}"`));
    },
  };
}
