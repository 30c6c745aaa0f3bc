import {
  createServices,
  type AppEnvironment,
  type Services,
} from '@/shared/services/createServices';

/** Everything that runs without React. An entry point creates it once, before any screen is mounted. */
export interface AppRuntime {
  services: Services;
  dispose(): void;
}

export function createAppRuntime(environment: AppEnvironment): AppRuntime {
  const services = createServices(environment);
  return {services, dispose: services.dispose};
}
