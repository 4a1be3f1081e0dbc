import type { TimeOfDay } from './getTimeOfDay';

export type ScenePalette = {
  sky: readonly [string, string, ...string[]];
  /** Absent at night, when the moon and the stars show instead. */
  sun?: { y: number; color: string };
  cloud: string;
  farHill: string;
  nearHill: string;
  ground: string;
  trunk: string;
  foliage: string;
  foliageHighlight: string;
  /** From 0 to 1: how far decorations are shaded towards the colour of the night. */
  darkness: number;
};

export const SCENE_PALETTES: Record<TimeOfDay, ScenePalette> = {
  dawn: {
    sky: ['#D9D3F5', '#FFD9D6', '#FFF0D2', '#FFF0D2'],
    sun: { y: 108, color: '#FFC46B' },
    cloud: '#FFF7F5',
    farHill: '#EBCDC4',
    nearHill: '#C6DFB2',
    ground: '#AED49A',
    trunk: '#AD8062',
    foliage: '#82BC7C',
    foliageHighlight: '#A0CF92',
    darkness: 0,
  },
  day: {
    sky: ['#FFE2CF', '#FFF6E3'],
    sun: { y: 80, color: '#FFC84D' },
    cloud: '#FFFFFF',
    farHill: '#F6DDB0',
    nearHill: '#CFE6A8',
    ground: '#B9DC90',
    trunk: '#B98558',
    foliage: '#8CC56F',
    foliageHighlight: '#A5D383',
    darkness: 0,
  },
  dusk: {
    sky: ['#7D6BB3', '#EE92A0', '#FFC48A', '#FFC48A'],
    sun: { y: 112, color: '#FFE3A1' },
    cloud: '#FBC5BC',
    farHill: '#B57C9A',
    nearHill: '#86997A',
    ground: '#759A6E',
    trunk: '#7A5647',
    foliage: '#557F5F',
    foliageHighlight: '#6E9668',
    darkness: 0.25,
  },
  night: {
    sky: ['#1D2145', '#3D3566'],
    cloud: '#4B4B80',
    farHill: '#34406B',
    nearHill: '#2F5560',
    ground: '#376560',
    trunk: '#3D3550',
    foliage: '#2A4F57',
    foliageHighlight: '#3A6A66',
    darkness: 0.6,
  },
};
