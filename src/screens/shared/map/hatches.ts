const RISING = 'M-8 8L8 -8M-16 0L0 -16M0 16L16 0';
const RISING_DENSE = `${RISING}M-8 0L0 -8M0 8L8 0`;
const FALLING_DENSE = 'M-8 -8L8 8M-8 0L0 8M0 -8L8 0';

/** SVG paths, from sparse to dense, for a repeating square that runs from −8 to 8. */
export const HATCHES = { 1: RISING, 2: RISING_DENSE, 3: RISING_DENSE + FALLING_DENSE };
