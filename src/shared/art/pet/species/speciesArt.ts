import type { Species } from '../types';
import { cat } from './cat';
import { panda } from './panda';
import { rabbit } from './rabbit';
import { shiba } from './shiba';
import type { SpeciesArt } from './types';

export const SPECIES_ART: Record<Species, SpeciesArt> = { shiba, cat, rabbit, panda };
