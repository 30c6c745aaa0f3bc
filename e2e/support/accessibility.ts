import {AxeBuilder} from '@axe-core/playwright';

/** Returns the page's serious and critical axe violations, one line each. */
export async function findAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html.slice(0, 200)}`,
      ),
    );
}
