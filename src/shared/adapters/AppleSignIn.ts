export type AppleCredential = {
  identityToken: string;
  /** The raw nonce. `identityToken` holds its SHA-256 digest. */
  nonce: string;
  authorizationCode?: string;
  /** Apple sends the name on the first sign-in only. */
  displayName?: string;
};

export type AppleSignIn = {
  isAvailable: () => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
};
