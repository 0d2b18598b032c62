/** A fault that the operator can mend. Its message is shown alone, with no stack. */
export class StartupError extends Error {}
