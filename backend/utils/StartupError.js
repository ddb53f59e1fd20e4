/** A problem that the operator must fix. Its message says what to set or install. */
export class StartupError extends Error {}
