/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/]+\S*$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's http(s) address when the app is bundled, such as ` +
        `https://api.example.com. Received: ${value || 'no value'}.`,
    );
  }
  return value.replace(/\/+$/, '');
}
