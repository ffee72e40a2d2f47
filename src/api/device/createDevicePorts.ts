import { getCountry, uses24HourClock } from 'react-native-localize';
import ShareSheet from 'react-native-share';
import type { Ports } from '../ports';
import { createFetchHttp } from '../transport/fetchHttp';
import { USER_AGENT } from '../transport/userAgent';
import { createDeviceLinks } from './deviceLinks';
import { deviceLocation } from './deviceLocation';
import { deviceStorage } from './deviceStorage';
import { createDeviceSurfaces } from './deviceSurfaces';
import NativeGlance from './NativeGlance';
import { requiredAssets, type AssetIndex } from './requiredAssets';

export function createDevicePorts(assetIndex: AssetIndex): Ports {
  return {
    // AppDelegate.swift and MainApplication.kt remove the HTTP cache. It cannot be bypassed from here:
    // `cache: 'no-store'` adds a query parameter that NWS refuses, and ECCC asks for no no-cache header.
    http: createFetchHttp({ headers: { 'User-Agent': USER_AGENT }, credentials: 'omit' }),
    storage: deviceStorage,
    clock: { nowMs: () => Date.now() },
    location: deviceLocation,
    assets: requiredAssets(assetIndex),
    share: { share: async content => void (await ShareSheet.open({ ...content, failOnCancel: false })) },
    links: createDeviceLinks(NativeGlance),
    surfaces: createDeviceSurfaces(NativeGlance),
    locale: { region: getCountry(), uses24HourClock: uses24HourClock() },
  };
}
