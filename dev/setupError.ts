/** A fault in the developer's setup. The message is one line that states the fix. */
export class SetupError extends Error {
  override name = "SetupError";
}
