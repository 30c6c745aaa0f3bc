import {LOOPBACK_HOST, type Ports} from './ports';

/** Both variables are needed to stop Google's libraries from requesting the cloud metadata address. */
export function getMetadataEnvironment(ports: Ports): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.unused}`,
  };
}
