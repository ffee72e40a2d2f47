/** Escapes script or JSON. One character beyond ASCII makes Hermes store a whole string at twice the size. */
export function toAscii(code: string): string {
  return code.replace(/[\u0080-\uffff]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}
