import { contrast, over } from '../../../../test/contrast';
import { SEVERITIES } from '../../../utils/alerts/alert';
import tokens from '../theme/tokens.json';
import { alertColors, severityColors } from './alertColors';

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test.each(SEVERITIES)('all text on the card of a %s alert keeps 4.5:1', severity => {
    const { fill, ink, inset, text } = severityColors(severity, scheme);
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(ink, over(inset, fill))).toBeGreaterThanOrEqual(4.5);
    expect(contrast(text, tokens.color[scheme].surface)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SEVERITIES)('a tornado warning is red and a watch yellow, though rated %s', severity => {
    expect(alertColors({ event: 'Tornado Warning', severity }, scheme)).toEqual(
      severityColors('extreme', scheme),
    );
    expect(alertColors({ event: 'Tornado Watch', severity }, scheme)).toEqual(
      severityColors('moderate', scheme),
    );
  });
});
