/** A problem with the developer's set-up. Its message is printed without a stack trace. */
export class StartupError extends Error {}
