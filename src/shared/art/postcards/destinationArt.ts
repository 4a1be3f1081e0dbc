import type { ComponentType } from 'react';

import type { Schemas } from '../../api/types';
import { Aurora } from './destinations/Aurora';
import { BalloonFields } from './destinations/BalloonFields';
import { BambooForest } from './destinations/BambooForest';
import { Beach } from './destinations/Beach';
import { CanalTown } from './destinations/CanalTown';
import { CherryBlossom } from './destinations/CherryBlossom';
import { Desert } from './destinations/Desert';
import { Friendship } from './destinations/Friendship';
import { HotSpring } from './destinations/HotSpring';
import { Lighthouse } from './destinations/Lighthouse';
import { NightMarket } from './destinations/NightMarket';
import { SnowyPeak } from './destinations/SnowyPeak';
import { TulipFields } from './destinations/TulipFields';

export type DestinationId = Schemas['Destination'];

// Every drawing leaves the bottom centre free for the pet, and keeps its landmark between
// x = 35 and x = 323, the range that the narrowest phone shows.
export const DESTINATION_ART: Record<DestinationId, ComponentType> = {
  beach: Beach,
  lighthouse: Lighthouse,
  'cherry-blossom': CherryBlossom,
  'snowy-peak': SnowyPeak,
  'night-market': NightMarket,
  desert: Desert,
  'bamboo-forest': BambooForest,
  'hot-spring': HotSpring,
  'balloon-fields': BalloonFields,
  aurora: Aurora,
  'tulip-fields': TulipFields,
  'canal-town': CanalTown,
  friendship: Friendship,
};
