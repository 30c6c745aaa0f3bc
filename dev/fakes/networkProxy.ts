import {once} from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import {finished, pipeline, Transform} from 'node:stream';
import type {ClientPorts} from '../emulators/createEmulatorClient';
import {LOOPBACK_HOST} from '../emulators/ports';

/** The network between one simulated device and the emulators. Blocking it resets every connection. */
interface NetworkProxy {
  ports: ClientPorts;
  setIsBlocked(isBlocked: boolean): void;
  /** A new connection to one of `services` then stays open without a response. */
  setUnresponsiveServices(services: readonly (keyof ClientPorts)[]): void;
  /** A callable then runs, but its connection is reset in place of the response. */
  setDropsResponses(dropsResponses: boolean): void;
  close(): void;
}

export async function startNetworkProxy(
  emulatorPorts: ClientPorts,
): Promise<NetworkProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let isBlocked = false;
  let unresponsivePorts: number[] = [];
  let dropsResponses = false;

  function createResponseFilter(port: number): Transform {
    return new Transform({
      transform(chunk, _encoding, callback) {
        const isDropped = dropsResponses && port === emulatorPorts.functions;
        callback(
          isDropped ? new Error('the response is dropped') : null,
          chunk,
        );
      },
    });
  }

  async function forwardPort(port: number): Promise<number> {
    const server = createServer({noDelay: true}, socket => {
      if (isBlocked) {
        socket.destroy();
        return;
      }
      sockets.add(socket);
      if (unresponsivePorts.includes(port)) {
        finished(socket, () => sockets.delete(socket));
        return;
      }
      pipeline(
        socket,
        connect({port, host: LOOPBACK_HOST, noDelay: true}),
        createResponseFilter(port),
        socket,
        () => sockets.delete(socket),
      );
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  function setIsBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    ports: {
      auth: await forwardPort(emulatorPorts.auth),
      firestore: await forwardPort(emulatorPorts.firestore),
      functions: await forwardPort(emulatorPorts.functions),
    },
    setIsBlocked,
    setUnresponsiveServices(services) {
      unresponsivePorts = services.map(service => emulatorPorts[service]);
      sockets.forEach(socket => socket.destroy());
    },
    setDropsResponses(value) {
      dropsResponses = value;
    },
    close() {
      setIsBlocked(true);
      servers.forEach(server => server.close());
    },
  };
}
