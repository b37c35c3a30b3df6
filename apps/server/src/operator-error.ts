/** A failure that whoever runs the `skinscan` command can fix. It is printed without a stack. */
export class OperatorError extends Error {}
