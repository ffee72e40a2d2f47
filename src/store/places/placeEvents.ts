import { createAction } from '@reduxjs/toolkit';
import type { Place, RecentSearch } from '../../utils/places/place';

// These change both the places and the settings, which hold the active place's id.

/** With `search`, the place also goes to the top of the recent searches. */
export const placeChosen = createAction<{ place: Place; search?: Omit<RecentSearch, 'placeId'> }>(
  'places/placeChosen',
);

/** `fallbackId` becomes the active place if the deleted one was. */
export const placeDeleted = createAction<{ placeId: string; fallbackId: string | null }>(
  'places/placeDeleted',
);
