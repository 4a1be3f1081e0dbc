/**
 * An SQL expression for the text of a SerializedInstant. Sending it on as it is costs a fraction of
 * parsing it into a Date and serializing that, which matters for lists of days.
 */
export function formatInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
