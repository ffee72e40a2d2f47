/** The sky is drawn in these units and scaled to the width of its view. It is taller than any phone. */
export const STAGE = { width: 390, height: 960 };
