/** Views with a gesture handler have touch-action: none. */
function isOnCanvas({target}: TouchEvent): boolean {
  return target instanceof HTMLElement && target.style.touchAction === 'none';
}

/** True after a long press has opened a sheet under the finger. */
function isOverNewModal(event: TouchEvent): boolean {
  const {clientX, clientY} = event.changedTouches[0];
  const modal = document.elementFromPoint(clientX, clientY)?.closest('[aria-modal]');
  return modal ? !event.composedPath().includes(modal) : false;
}

/**
 * After a touch, a browser clicks whatever is under the finger by then, such as the mask of a sheet
 * that the touch opened. A phone sends no such click.
 */
export function suppressGhostClicks(): void {
  document.addEventListener('touchend', event => {
    if (event.cancelable && (isOnCanvas(event) || isOverNewModal(event))) {
      event.preventDefault();
    }
  });
}
