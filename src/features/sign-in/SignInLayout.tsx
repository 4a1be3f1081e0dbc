import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { clearCodeRequest } from './model/codeRequest';

export function SignInLayout(): ReactNode {
  // The address must not be shown to the next person who signs in on this device.
  useEffect(() => clearCodeRequest, []);
  return <Stack screenOptions={{ headerShown: false }} />;
}
