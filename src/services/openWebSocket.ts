import type { SocketConnection, SocketHandlers } from './deviceServices';

/** Implements `Network.openSocket` with the runtime's global `WebSocket`. */
export function openWebSocket(
  url: string,
  handlers: SocketHandlers,
): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return socket;
}
