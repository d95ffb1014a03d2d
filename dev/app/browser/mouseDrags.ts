const MAX_CLICK_DISTANCE_PX = 8;

/** A browser ends a mouse drag with a click on the dragged control. A phone ends it with no press. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    "click",
    (event) => {
      const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.pointerType === "mouse" && distancePx > MAX_CLICK_DISTANCE_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}
