const MOVE_STEP_COUNT = 6;

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Presses at `from` and moves to `to`. Returns a function that releases the button. */
export async function startMouseDrag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: MOVE_STEP_COUNT});
  return () => page.mouse.up();
}

/** Touches `from` and moves to `to`. Returns a function that lifts the finger. Playwright's own touch API only taps. */
export async function startTouchDrag(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  await dispatchTouch('touchStart', [from]);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    await dispatchTouch('touchMove', [
      {
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      },
    ]);
  }
  return () => dispatchTouch('touchEnd', []);
}
