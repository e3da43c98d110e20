import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

/** Calls `onMessage` for each WebSocket message of `type`. */
export function useLiveMessage(type, onMessage) {
  const { live } = useRuntime();
  const handleMessage = useEffectEvent(onMessage);
  useEffect(
    () =>
      live.subscribe((message) => {
        if (message.type === type) handleMessage(message);
      }),
    [live, type],
  );
}
