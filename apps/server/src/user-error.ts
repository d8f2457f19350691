/** A failure that the person at the terminal can mend. The command prints the message alone and exits with 1. */
export class UserError extends Error {}
