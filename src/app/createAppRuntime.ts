import {
  createServices,
  type AppEnvironment,
  type Services,
} from '@/shared/services/createServices';
import {createTracking, type Tracking} from '@/tracking/createTracking';

/** Everything that runs without React. An entry point creates it once, before any screen is mounted. */
export interface AppRuntime {
  services: Services;
  /** `null` in the web build. */
  tracking: Tracking | null;
  dispose(): void;
}

export function createAppRuntime(environment: AppEnvironment): AppRuntime {
  const services = createServices(environment);
  const tracking =
    environment.phone && createTracking(services, environment.phone);
  return {
    services,
    tracking,
    dispose() {
      tracking?.dispose();
      services.dispose();
    },
  };
}
