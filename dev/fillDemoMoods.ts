import { moodStore } from '@/features/mood/model/moodStore';

import { createDemoMoods } from './createDemoMoods';

/** The server's demo data cannot include moods, which are device-only. Existing entries stay. */
export async function fillDemoMoods(userId: string, now: Date): Promise<void> {
  await moodStore.loadUser(userId);
  await moodStore.updateValue((entries) => ({ ...createDemoMoods(now), ...entries }));
}
