/**
 * After a tap, a browser sends a click to whatever is under the finger by then, such as the mask of
 * a sheet that the tap opened. A phone sends none. Views with a gesture handler have touch-action: none.
 */
export function suppressGhostClicks(): void {
  document.addEventListener('touchend', event => {
    const {target, cancelable} = event;
    if (cancelable && target instanceof HTMLElement && target.style.touchAction === 'none') {
      event.preventDefault();
    }
  });
}
