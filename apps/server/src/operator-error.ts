/** A problem that whoever ran the command can put right. The `cli` prints it without a stack. */
export class OperatorError extends Error {}
