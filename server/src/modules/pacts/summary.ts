import { z } from 'zod';
import { IdSchema } from '../../http/fields.js';
import { TermsSchema } from './terms-schemas.js';

export const PactSummarySchema = z
  .object({
    id: IdSchema,
    title: z.string(),
    habit: TermsSchema.shape.habit,
    hasMoney: z.boolean().meta({ description: 'Whether the pact has stakes.' }),
  })
  .meta({ id: 'PactSummary', description: 'Names a pact on a screen that lies outside it.' });

/** A PactSummary. Requires `pacts` in the FROM clause. */
export const PACT_SUMMARY = `json_build_object(
  'id', pacts.id, 'title', pacts.title, 'habit', pacts.habit, 'hasMoney', pacts.stakes IS NOT NULL)`;

/** The PactSummary, or null, of the id in `column`. */
export function selectPactSummary(column: string): string {
  return `(SELECT ${PACT_SUMMARY} FROM pacts WHERE pacts.id = ${column})`;
}
