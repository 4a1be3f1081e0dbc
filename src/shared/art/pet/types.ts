import type { Schemas } from '../../api/types';

export type Species = Schemas['Species'];
export type Personality = Schemas['Personality'];
export type Expression = 'idle' | 'happy' | 'sleepy' | 'caring';
