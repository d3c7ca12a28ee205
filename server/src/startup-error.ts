/** A failure that the operator can fix. Entry points print `message` without a stack trace. */
export class StartupError extends Error {}
