/** `undetermined` means that a request would show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
