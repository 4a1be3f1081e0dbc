import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { savePhoto } from '../../src/modules/photos/service.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

/** SVG elements on a canvas of 400 by 300. */
const SCENES = {
  sunrise: `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#7986cb"/><stop offset=".45" stop-color="#ffab91"/>
      <stop offset=".75" stop-color="#ffe0a3"/>
    </linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/>
    <circle cx="250" cy="190" r="70" fill="#fff3d0" opacity=".4"/>
    <circle cx="250" cy="190" r="44" fill="#fff6dc"/>
    <path d="M0 205Q70 140 160 195T400 180V300H0z" fill="#a1779b"/>
    <path d="M0 245Q110 195 220 240T400 222V300H0z" fill="#5f5488"/>
    <path d="M0 280Q150 245 400 275V300H0z" fill="#3a3a66"/>
    <path d="M90 80q10-10 20 0q10-10 20 0M140 110q7-7 14 0q7-7 14 0" fill="none"
      stroke="#3a3a66" stroke-width="3" stroke-linecap="round"/>`,
  book: `
    <rect width="400" height="300" fill="#c9915e"/>
    <path d="M0 75H400M0 150H400M0 225H400" stroke="#b9804e" stroke-width="3"/>
    <g transform="rotate(-7 160 155)">
      <rect x="32" y="68" width="252" height="174" rx="8" fill="#2f6f73"/>
      <path d="M42 74q60-10 116 4v156q-56-12-116-2zM274 74q-60-10-116 4v156q56-12 116-2z"
        fill="#fffaf0" stroke="#e6dcc8" stroke-width="2"/>
      <path d="M58 102h84M58 122h84M58 142h70M58 170h84M58 190h84M58 210h50
        M174 102h60M174 122h60M174 142h60M174 170h84M174 190h62"
        stroke="#cfc4ad" stroke-width="5" stroke-linecap="round"/>
      <path d="M244 68v84l9-10 9 10V68z" fill="#ff5722"/>
    </g>
    <circle cx="338" cy="92" r="46" fill="#f3ece0"/>
    <path d="M360 110l22 18" stroke="#fff" stroke-width="13" stroke-linecap="round"/>
    <circle cx="338" cy="92" r="27" fill="#6d4126" stroke="#fff" stroke-width="9"/>`,
  weights: `
    <rect width="400" height="300" fill="#37474f"/>
    <rect x="40" y="-20" width="250" height="300" rx="18" fill="#4db6ac" transform="rotate(9 165 130)"/>
    <g id="dumbbell" transform="rotate(-20 160 120)" fill="#263238">
      <rect x="100" y="102" width="120" height="16" fill="#cfd8dc"/>
      <rect x="80" y="78" width="40" height="64" rx="12"/>
      <rect x="200" y="78" width="40" height="64" rx="12"/>
    </g>
    <use href="#dumbbell" x="10" y="84"/>
    <rect x="329" y="116" width="26" height="24" rx="6" fill="#fff"/>
    <rect x="318" y="136" width="48" height="120" rx="18" fill="#ff7043"/>`,
};

export type Scene = keyof typeof SCENES;

/** Uploads a drawing of `scene` as a photo of `member`, and returns its id. */
export async function uploadPhoto(demo: Demo, member: Caller, scene: Scene): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${SCENES[scene]}</svg>`;
  const id = randomUUID();
  await savePhoto(demo.dependencies, member, id, await sharp(Buffer.from(svg)).jpeg().toBuffer());
  return id;
}
