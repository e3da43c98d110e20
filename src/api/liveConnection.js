import { liveConnectionChanged } from '../store/networkSlice';

const CLOSE_UNAUTHENTICATED = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a WebSocket to `/ws` open between `connect` and `disconnect`, and passes on its messages. */
export function createLiveConnection({ services, session, store }) {
  const listeners = new Set();
  let socket = null;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    const accessToken = session.getAccessToken();
    const opened = new services.WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ accessToken }));
    opened.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    opened.onclose = async ({ code }) => {
      store.dispatch(liveConnectionChanged(false));
      // If the refresh fails, the next attempt is refused and refreshes again.
      if (code === CLOSE_UNAUTHENTICATED) await session.refreshAccessToken(accessToken).catch(() => {});
      if (socket === opened) scheduleReconnect();
    };
  }

  function handleMessage(message) {
    if (message.type === 'ready') {
      failureCount = 0;
      store.dispatch(liveConnectionChanged(true));
    }
    listeners.forEach((listener) => listener(message));
  }

  // The jitter spreads out the phones that lost the same server.
  function scheduleReconnect() {
    const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    reconnectTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
    failureCount = 0;
    store.dispatch(liveConnectionChanged(false));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { connect, disconnect, subscribe };
}
