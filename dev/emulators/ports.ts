/** The `demo-` prefix makes the Firebase CLI refuse to use any hosted service. */
export const EMULATOR_PROJECT_ID = 'demo-gilog';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PORT_BASE = 4700;
export const TEST_PORT_BASE = 4720;

export interface Ports {
  web: number;
  auth: number;
  firestore: number;
  functions: number;
  firestoreWebSocket: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  /** Nothing listens here. */
  unused: number;
}

/** Returns the ten consecutive ports that start at `portBase`. */
export function getPorts(portBase: number): Ports {
  return {
    web: portBase,
    auth: portBase + 1,
    firestore: portBase + 2,
    functions: portBase + 3,
    firestoreWebSocket: portBase + 4,
    hub: portBase + 5,
    logging: portBase + 6,
    eventarc: portBase + 7,
    tasks: portBase + 8,
    unused: portBase + 9,
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
