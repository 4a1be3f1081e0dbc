import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails the test at its end if axe finds a serious violation. `ruleIds` limits the audit. */
export async function auditAccessibility(
  page: Page,
  stateName: string,
  ruleIds?: string[],
): Promise<void> {
  // Legacy mode audits inside the page instead of opening a second one. The app has no frames.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  const findings = violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `accessibility of ${stateName}`).toEqual([]);
}
