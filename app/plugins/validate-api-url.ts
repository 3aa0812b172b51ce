/** Throws unless `apiUrl` is fit for a release build. */
export function validateApiUrl(apiUrl = ''): void {
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received "${apiUrl}"`);
  }
}
