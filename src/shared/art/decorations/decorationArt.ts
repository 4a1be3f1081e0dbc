import type { ComponentType } from 'react';

import type { Schemas } from '../../api/types';
import { Ball } from './drawings/Ball';
import { Bunting } from './drawings/Bunting';
import { FlowerBed } from './drawings/FlowerBed';
import { Kite } from './drawings/Kite';
import { Lantern } from './drawings/Lantern';
import { Mushrooms } from './drawings/Mushrooms';
import { PetHouse } from './drawings/PetHouse';
import { Pond } from './drawings/Pond';
import type { DecorationDrawingProps } from './types';

export type DecorationId = Schemas['Decoration'];

type DecorationArt = {
  /** Drawn with the middle of its base at the origin. */
  Drawing: ComponentType<DecorationDrawingProps>;
  width: number;
  height: number;
  /** The position of the base in the scene, clear of Home's speech bubble and gift button. */
  x: number;
  y: number;
};

export const DECORATION_ART: Record<DecorationId, DecorationArt> = {
  ball: { Drawing: Ball, width: 22, height: 22, x: 110, y: 214 },
  'flower-bed': { Drawing: FlowerBed, width: 48, height: 37, x: 256, y: 174 },
  'pet-house': { Drawing: PetHouse, width: 60, height: 52, x: 308, y: 166 },
  bunting: { Drawing: Bunting, width: 94, height: 70, x: 300, y: 158 },
  lantern: { Drawing: Lantern, width: 30, height: 55, x: 92, y: 176 },
  pond: { Drawing: Pond, width: 76, height: 36, x: 52, y: 214 },
  mushrooms: { Drawing: Mushrooms, width: 32, height: 23, x: 19, y: 179 },
  kite: { Drawing: Kite, width: 44, height: 54, x: 104, y: 116 },
};
