/** Asset texts by their name within the group. */
export type AssetFiles = Record<string, string>;

/** One folder of `assets/built`. The app reads its files as "<name>/<file>". */
export interface AssetGroup {
  name: string;
  /** Files and folders, from the project's root, that the group is made from. */
  inputs: string[];
  build(): Promise<AssetFiles> | AssetFiles;
}
