import { artColors } from '../../artColors';
import type { SpeciesArt } from './types';

type CoatColors = Omit<SpeciesArt['colors'], 'brow' | 'avatarBackground'>;

/** The usual coat: one colour, with darker haunches and a lighter belly and paws. */
export function createCoatColors(fur: string, darkFur: string, lightFur: string): CoatColors {
  return {
    body: fur,
    head: fur,
    haunch: darkFur,
    belly: lightFur,
    paw: lightFur,
    eyelid: artColors.ink,
  };
}
