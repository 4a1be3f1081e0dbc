import { executeSql } from '../../../src/db/query.js';
import { TRIP_DESTINATIONS } from '../../../src/domain/postcards.js';
import { openDailyGift } from '../../../src/modules/gifts/service.js';
import type { Demo, DemoSetting } from '../demo.js';

const GIFT_COUNT = 16;
const FOUND_DESTINATION_COUNT = 9;

/** Mina has most gifts and postcards. Today's gift and adventure are still to come. */
export function addMochi(demo: Demo): void {
  const { dependencies, users } = demo;
  for (let dayOffset = -GIFT_COUNT; dayOffset < 0; dayOffset++) {
    demo.schedule(demo.getInstant(dayOffset, '08:00'), () =>
      openDailyGift(dependencies, users.mina),
    );
  }
}

/** Five weeks of check-ins reach every destination, which would leave nothing to find. */
export async function trimAlbum({ dependencies, users, now, getDate }: DemoSetting): Promise<void> {
  await executeSql(
    dependencies.pool,
    `DELETE FROM postcards
     WHERE user_id = $1 AND (destination = ANY ($2) OR adventure_date = $3 OR arrives_at > $4)`,
    [users.mina.id, TRIP_DESTINATIONS.slice(FOUND_DESTINATION_COUNT), getDate(0), now],
  );
}
