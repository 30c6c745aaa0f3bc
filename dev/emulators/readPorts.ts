import {DEV_PORT_BASE, getPorts, TEST_PORT_BASE, type Ports} from './ports';

export function readDevPorts(): Ports {
  return getPorts(Number(process.env.GILOG_DEV_PORT_BASE ?? DEV_PORT_BASE));
}

export function readTestPorts(): Ports {
  return getPorts(Number(process.env.GILOG_TEST_PORT_BASE ?? TEST_PORT_BASE));
}
