export type Species = 'shiba' | 'cat' | 'rabbit' | 'panda';
export type Expression = 'idle' | 'happy' | 'sleepy' | 'caring';
export type Personality = 'energetic' | 'gentle' | 'curious' | 'disciplined';
