/** Something that whoever runs the server must put right. It is shown as one line, with no stack. */
export class OperatorError extends Error {}
