import { reflow } from './reflow';

test('joins wrapped lines and keeps paragraphs apart', () => {
  const text =
    'At 615 PM CDT, a severe thunderstorm was located 4 miles west of\r\nNewcastle, moving east.\n \n\nHAZARD...Tornado.\n';
  expect(reflow(text)).toEqual([
    'At 615 PM CDT, a severe thunderstorm was located 4 miles west of Newcastle, moving east.',
    'HAZARD...Tornado.',
  ]);
});

test.each([
  ['arrival times', '* The storm will be near...\nNewcastle around 620 PM CDT.\nMoore around 630 PM CDT.'],
  ['counties', 'Northwestern Cleveland County in central Oklahoma...\nNortheastern Grady County...'],
  ['bullets', '- At 6 PM the river stood at 14.2 feet and was rising very fast.\n- Flood stage is 12 feet.'],
  ['a table', 'CANADIAN              CLEVELAND             POTTAWATOMIE\nGRADY                 LOGAN'],
  ['a Canadian label', 'What:\nFreezing rain.'],
])('keeps the lines of %s', (_name, text) => {
  expect(reflow(text)).toEqual([text]);
});

test('finds no paragraph in blank text', () => {
  expect(reflow(' \n')).toEqual([]);
});
