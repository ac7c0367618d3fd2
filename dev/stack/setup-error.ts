/** A problem in the developer's environment. Its message is printed without a stack trace. */
export class SetupError extends Error {}
