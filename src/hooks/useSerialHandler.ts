import {useEffect, useRef, useState} from 'react';
import {useLatestCallback} from './useLatestCallback';

/**
 * Returns a stable function that passes events to `handleEvent` one per render. Without it, the
 * second of two events in one tick would see the state from before the first.
 */
export function useSerialHandler<Event>(
  handleEvent: (event: Event) => void,
): (event: Event) => void {
  // The first element has been handled and awaits its render.
  const queueRef = useRef<Event[]>([]);
  const [handledCount, setHandledCount] = useState(0);

  const handleFirstEvent = useLatestCallback(() => {
    if (queueRef.current.length > 0) {
      setHandledCount(count => count + 1);
      handleEvent(queueRef.current[0]);
    }
  });

  useEffect(() => {
    queueRef.current.shift();
    handleFirstEvent();
  }, [handledCount, handleFirstEvent]);

  return useLatestCallback(event => {
    queueRef.current.push(event);
    if (queueRef.current.length === 1) {
      handleFirstEvent();
    }
  });
}
