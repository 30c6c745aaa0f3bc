declare module '*.css';

// The build writes this file from the environment.
declare module '*/appSettings.json' {
  import type {AppSettings} from '@/shared/api/appSettings';

  const appSettings: AppSettings;
  export default appSettings;
}
