export type HapticEffect = 'selection' | 'stamp' | 'success';

export type Haptics = {
  playEffect: (effect: HapticEffect) => void;
};
