/** Splits a one-time code into two halves for display: `482 913`. */
export function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
