import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A stack whose screens draw their own headers. */
export function StackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
