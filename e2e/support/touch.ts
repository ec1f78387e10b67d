const STEP_COUNT = 8;
// Without a pause before touchEnd, Chromium treats a drag as a fling and drops the next tap.
const RELEASE_DELAY_MS = 150;

function interpolatePath(path) {
  return path.slice(1).flatMap((end, index) =>
    Array.from({length: STEP_COUNT}, (_, stepIndex) => ({
      x: path[index].x + ((end.x - path[index].x) * (stepIndex + 1)) / STEP_COUNT,
      y: path[index].y + ((end.y - path[index].y) * (stepIndex + 1)) / STEP_COUNT,
    })),
  );
}

/** Moves one finger along each of `paths`, which have equal point counts. Returns a function that lifts them. */
export async function startTouch(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });

  await sendTouch(
    'touchStart',
    paths.map(path => path[0]),
  );
  const steps = paths.map(interpolatePath);
  for (const stepIndex of steps[0].keys()) {
    await sendTouch(
      'touchMove',
      steps.map(points => points[stepIndex]),
    );
  }
  return async () => {
    await page.waitForTimeout(RELEASE_DELAY_MS);
    await sendTouch('touchEnd', []);
    await session.detach();
  };
}

/** Drags one finger along each of `paths`, in page coordinates. Two paths make a pinch or a two-finger pan. */
export async function dragTouch(page, ...paths) {
  const endTouch = await startTouch(page, ...paths);
  await endTouch();
}
