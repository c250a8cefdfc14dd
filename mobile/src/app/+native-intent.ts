/** Google's redirect is for expo-auth-session; an empty path keeps the router where it is. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('oauthredirect') ? '' : path;
}
