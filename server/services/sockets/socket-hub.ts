import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '../../../core/contract/socket';

/** A reader this far behind is cut off. It catches up over HTTP when it returns. */
const MOST_UNSENT_BYTES = 1024 * 1024;

export interface Connection {
  socket: WebSocket;
  sessionId: string;
  channels: string[];
}

export function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(text);
  }
}

/** This server's open sockets, by the channels that they listen on. */
export class SocketHub {
  readonly connections = new Set<Connection>();
  private readonly byChannel = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    this.connections.add(connection);
    for (const channel of connection.channels) {
      this.byChannel.set(
        channel,
        (this.byChannel.get(channel) ?? new Set()).add(connection),
      );
    }
  }

  remove(connection: Connection): void {
    this.connections.delete(connection);
    for (const channel of connection.channels) {
      const listeners = this.byChannel.get(channel);
      listeners?.delete(connection);
      if (listeners?.size === 0) {
        this.byChannel.delete(channel);
      }
    }
  }

  listeningOn(channels: string[]): Set<Connection> {
    return new Set(
      channels.flatMap(channel => [...(this.byChannel.get(channel) ?? [])]),
    );
  }

  send(connections: Set<Connection>, frame: ServerFrame): void {
    if (connections.size > 0) {
      const text = JSON.stringify(frame);
      connections.forEach(({ socket }) => sendText(socket, text));
    }
  }
}
