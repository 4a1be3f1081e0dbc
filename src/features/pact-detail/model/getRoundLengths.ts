/** The lengths to offer, in days. The pact's own is the default unless it exceeds the plan. */
export function getRoundLengths(
  planLengths: readonly number[],
  pactLength: number,
): { lengths: number[]; defaultLength: number } {
  const maxLength = planLengths.length > 0 ? Math.max(...planLengths) : pactLength;
  const defaultLength = Math.min(pactLength, maxLength);
  const lengths = [...new Set([...planLengths, defaultLength])].sort((a, b) => a - b);
  return { lengths, defaultLength };
}
