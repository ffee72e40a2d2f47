import { builtAssets } from '../../../scripts/assets/builtAssets';
import { placeLabel } from '../../utils/places/place';
import { regionName } from '../../utils/places/regions';
import { createCities } from './cities';

const cities = createCities(builtAssets);
const suggest = async text => (await cities.search(text)).map(placeLabel);
const allTowns = () => cities.within([-180, -90, 180, 90]);

describe('searching', () => {
  test.each([
    ['Moore', 'Moore, OK'],
    ['  mOORE ,  ok ', 'Moore, OK'],
    ['Moore Montana', 'Moore, MT'],
    ['Moore, Okla.', 'Moore, OK'],
    ['Moore, TX, U.S.A.', 'Moore, TX'],
    ['\u00a0Moore,\u202fOK 73160-1234\n', 'Moore, OK'],
    ['London, ON N6A 4L9, Canada', 'London, ON'],
    ['Charleston, W.Va.', 'Charleston, WV'],
    ['Charlottetown PEI', 'Charlottetown, PE'],
    ['E. St. Louis', 'East Saint Louis, IL'],
    ['N.Y.C.', 'New York City, NY'],
    ['LA', 'Los Angeles, CA'],
    ['Scarborough ON', 'Scarborough, ON'],
    ['New York', 'New York City, NY'],
    ['New York, N.Y.', 'New York City, NY'],
    ['Oklahoma', 'Oklahoma City, OK'],
    ['Washington D.C.', 'Washington, DC'],
    ['Port Washington', 'Port Washington, NY'],
    ['London Canada', 'London, ON'],
    ['Toronto, CA', 'Toronto, ON'],
    ['Ontario, CA', 'Ontario, CA'],
    ['montreal', 'Montréal, QC'],
    ['trois rivieres québec', 'Trois-Rivières, QC'],
    ['Quebec City', 'Québec, QC'],
    ['Saint Louis', 'St. Louis, MO'],
    ['st.louis', 'St. Louis, MO'],
    ['St John', 'Saint John, NB'],
    ['Saint John’s', "St. John's, NL"],
    ['Sault Saint Marie, Ontario', 'Sault Ste. Marie, ON'],
    ['Ft. Worth', 'Fort Worth, TX'],
    ['Mt Vernon IL', 'Mount Vernon, IL'],
    ['de kalb il', 'DeKalb, IL'],
    ['vegas', 'Las Vegas, NV'],
    ['tusc', 'Tuscaloosa, AL'],
    ['Pilger', 'Pilger, NE'],
    ['Bridge Creek', 'Bridge Creek, OK'],
    ['Picher', 'Picher, OK'],
    ['Elie', 'Elie, MB'],
    ['San Juan', 'San Juan, PR'],
  ])('"%s" suggests %s first', async (text, label) => {
    expect((await suggest(text))[0]).toBe(label);
  });

  test('two letters give ten suggestions, biggest first', async () => {
    const labels = await suggest('ch');
    expect(labels).toHaveLength(10);
    expect(labels.slice(0, 2)).toEqual(['Chicago, IL', 'Charlotte, NC']);
  });

  test('a big neighborhood ranks after a small town of its name', async () => {
    expect(await suggest('South Boston')).toEqual(['South Boston, VA', 'South Boston, MA']);
  });

  test.each(['', 'm', '...', '東京', 'zzzz', '.*', 'constructor', `Moore${'!'.repeat(96)}`])(
    '"%s" suggests nothing',
    async text => expect(await suggest(text)).toEqual([]),
  );

  test.each(['Ct 0022', 'Urban Honolulu', 'Indianapolis balance', 'Barnstable Town', 'Boise City ID'])(
    'the listing "%s" is not a place',
    async text => expect(await suggest(text)).toEqual([]),
  );

  test('a town is found by its name with its region, written either way', async () => {
    const sample = (await allTowns()).filter((_town, index) => index % 40 === 0);
    for (const town of sample) {
      expect((await cities.search(`${town.name} ${town.region}`)).slice(0, 3)).toContainEqual(town);
      expect(await cities.search(`${town.name}, ${regionName(town.region)}`)).toContainEqual(town);
    }
  });
});

describe('naming a point', () => {
  test.each([
    [35.33, -97.5, 'Moore, OK', 'US', 'America/Chicago'],
    [42.335, -83.04, 'Detroit, MI', 'US', 'America/Detroit'],
    [42.317, -83.04, 'Windsor, ON', 'CA', 'America/Toronto'],
    [46.51, -84.34, 'Sault Ste. Marie, ON', 'CA', 'America/Toronto'],
    [43.085, -79.06, 'Niagara Falls, NY', 'US', 'America/New_York'],
    [43.65, -79.38, 'Toronto, ON', 'CA', 'America/Toronto'],
    [37.58, -101.36, 'Ulysses, KS', 'US', 'America/Chicago'],
    [38.68, -87.52, 'Vincennes, IN', 'US', 'America/Indiana/Vincennes'],
    [18.46, -66.1, 'San Juan, PR', 'US', 'America/Puerto_Rico'],
    [52.9, 173.1, 'Adak, AK', 'US', 'America/Adak'],
    [82.5, -62.3, 'Pond Inlet, NU', 'CA', 'America/Iqaluit'],
  ])('%d, %d is %s', async (lat, lon, label, country, timeZone) => {
    const locality = await cities.locate({ lat, lon });
    expect(placeLabel(locality)).toBe(label);
    expect(locality).toMatchObject({ lat, lon, country, timeZone });
  });

  test.each([
    ['downtown Vancouver', 'Vancouver, BC', 49.283, -123.121],
    ['North York', 'Toronto, ON', 43.762, -79.411],
    ['Rogers Park', 'Chicago, IL', 42.01, -87.67],
    ['the suburb beside it', 'Evanston, IL', 42.047, -87.683],
    ['Tacony', 'Philadelphia, PA', 40.04, -75.06],
    ['Harlem', 'Manhattan, NY', 40.812, -73.947],
    ['the bank across from Ottawa', 'Gatineau, QC', 45.43, -75.72],
  ])('%s is %s, as a resident would say', async (_spot, label, lat, lon) => {
    expect(placeLabel(await cities.locate({ lat, lon }))).toBe(label);
  });

  test('St. Stephen is in Canada, although the border outline cuts it off', async () => {
    const [town] = await cities.search('St. Stephen NB');
    expect(await cities.locate(town)).toMatchObject({ region: 'NB', country: 'CA' });
  });

  test.each([
    ['Ciudad Juárez', 31.73, -106.48],
    ['London', 51.5, -0.1],
    ['the North Pole', 90, 0],
    ['the open Atlantic', 35, -50],
    ['the open Gulf, though inside the border outline,', 27, -90],
  ])('%s is in neither country', async (_name, lat, lon) => {
    expect(await cities.locate({ lat, lon })).toBeNull();
  });
});

test('a box holds its towns, biggest first', async () => {
  const labels = (await cities.within([-97.6, 35.2, -97.4, 35.4])).map(placeLabel);
  expect(labels.slice(0, 2)).toEqual(['Norman, OK', 'Moore, OK']);
  expect(labels).not.toContain('Oklahoma City, OK');
});

test('every one of over 32,000 towns has a named region and a real zone', async () => {
  const towns = await allTowns();
  expect(towns.length).toBeGreaterThan(32_000);
  expect(towns.filter(town => regionName(town.region) === town.region)).toEqual([]);
  expect(towns.filter(town => !/^(America|Pacific)\//.test(town.timeZone))).toEqual([]);
});

test('a search around Toledo touches Canada only once it reaches across the lake', async () => {
  const centre = { lat: 41.66, lon: -83.56 };
  expect(await cities.countriesNear({ centre, radiusKm: 10 })).toEqual(['US']);
  expect(await cities.countriesNear({ centre, radiusKm: 80 })).toEqual(['US', 'CA']);
});
