/** Holds what the user was opening when the Paywall appeared. Route parameters cannot hold a function. */
export function createUnlockAction() {
  let pendingAction: (() => void) | undefined;

  function setAction(action: (() => void) | undefined): void {
    pendingAction = action;
  }

  function runAction(): void {
    const action = pendingAction;
    pendingAction = undefined;
    action?.();
  }

  return { setAction, runAction };
}
