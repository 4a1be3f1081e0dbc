/** A key in the user's own namespace. It is valid for both AsyncStorage and the secure storage. */
export function getUserStorageKey(userId: string, name: string): string {
  return `pawpact.${userId}.${name}`;
}
