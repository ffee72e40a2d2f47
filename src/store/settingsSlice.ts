import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { unitsForRegion, type Units } from '../utils/units/units';
import { placeChosen, placeDeleted } from './places/placeEvents';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MAP_STYLES = ['standard', 'satellite', 'hybrid'] as const;

export type MapStyle = (typeof MAP_STYLES)[number];

export interface Settings extends Units {
  appearance: (typeof APPEARANCES)[number];
  mapStyle: MapStyle;
  activePlaceId: string | null;
}

export function firstRunSettings(region: string): Settings {
  return { ...unitsForRegion(region), appearance: 'system', mapStyle: 'standard', activePlaceId: null };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: firstRunSettings('US'),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Omit<Settings, 'activePlaceId'>>>) => ({
      ...settings,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(placeChosen, (settings, { payload }) => {
        settings.activePlaceId = payload.place.id;
      })
      .addCase(placeDeleted, (settings, { payload }) => {
        if (settings.activePlaceId === payload.placeId) settings.activePlaceId = payload.fallbackId;
      }),
  selectors: { selectSettings: settings => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
