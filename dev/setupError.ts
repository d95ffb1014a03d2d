/** An error whose one-line message is all that a developer needs. It is printed without a stack. */
export class SetupError extends Error {
  override name = "SetupError";
}
