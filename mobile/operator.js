/**
 * The one place to hand in a store's billing. Without it, Premium answers "not available".
 * See docs/deploying.md.
 *
 * @type {import('./src/services/interfaces').Billing | undefined}
 */
export const billing = undefined;
