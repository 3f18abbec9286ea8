/** Resolves after the next frame is drawn. An animation frame callback alone runs before that. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
