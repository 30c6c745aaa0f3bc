/** Returns `null` if the setting is empty. The error omits the value, which may hold an API key. */
export function parseGeocoderUrl(setting: string | undefined): URL | null {
  if (!setting?.trim()) {
    return null;
  }
  const url = URL.parse(setting);
  if (url?.protocol !== 'https:') {
    throw new Error('GEOCODER_URL must be a URL that starts with https://.');
  }
  return url;
}
