/** The line at `index`, wrapping around at the end of `lines`. */
export function selectLine(lines: readonly string[], index: number): string {
  const line = lines[index % lines.length];
  if (line === undefined) throw new Error(`No line at index ${index} of ${lines.length} lines.`);
  return line;
}
