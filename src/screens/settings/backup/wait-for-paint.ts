/** Resolves after the next frame, so that a progress state is on screen before blocking work. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)))
}
