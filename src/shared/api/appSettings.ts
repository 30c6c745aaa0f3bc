/** The operator's settings for a production build. None of them is secret. */
export interface AppSettings {
  firebase: {apiKey: string; projectId: string; appId: string};
  /** The origin of the web build, which invite links point to. */
  webUrl: string;
}
