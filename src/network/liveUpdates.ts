const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Reports each resource that changed on the server, and "all" after every connection, until the
 * returned function is called.
 */
export function subscribeToInvalidations(
  apiUrl: string,
  token: string,
  listener: (resource: string) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event: MessageEvent<string>) => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      listener((JSON.parse(event.data) as { resource: string }).resource);
    };
    socket.onclose = () => {
      // The jitter keeps phones from all reconnecting at once after a deployment.
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random()));
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
