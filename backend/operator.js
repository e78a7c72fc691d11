/** The names of any Secret Manager secrets that the providers below read from `env`. */
export const OPERATOR_SECRETS = [];

/**
 * The one place to hand in the vendors that Sevenish leaves to its operator: `mediaStore`, `push`
 * and `receiptCheck`. A feature whose provider is missing answers "not available".
 * See docs/deploying.md.
 *
 * @param {NodeJS.ProcessEnv} _env
 * @returns {import('./app/providers/interfaces.js').Providers}
 */
export const createOperatorProviders = (_env) => ({});
