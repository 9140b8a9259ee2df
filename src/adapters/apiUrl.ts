const API_URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i;

/** Validates the value of `EXPO_PUBLIC_API_URL` and removes its trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim() ?? '';
  if (!API_URL_PATTERN.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is ${url === '' ? 'not set' : `"${url}"`}. Set it to the server's address, ` +
        'such as https://roadcase.example.com, and bundle the app again.',
    );
  }
  return url.replace(/\/+$/, '');
}
