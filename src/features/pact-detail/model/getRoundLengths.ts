/** The lengths to offer, in days. The pact's own is the default unless it exceeds the plan. */
export function getRoundLengths(
  planLengths: readonly number[],
  pactLength: number,
): { lengths: number[]; defaultLength: number } {
  const lengths = [...new Set([...planLengths, pactLength])].sort((a, b) => a - b);
  const maxLength = planLengths.length > 0 ? Math.max(...planLengths) : pactLength;
  return { lengths, defaultLength: Math.min(pactLength, maxLength) };
}
