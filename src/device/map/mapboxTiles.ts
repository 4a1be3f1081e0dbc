import axios from 'axios';

import type { Theme } from '@/shared/theme/themes';

export const TILE_SIZE = 256;

const STYLE_IDS = { light: 'streets-v12', dark: 'dark-v11' };
const REQUEST_TIMEOUT_MS = 8_000;

export function getTileUrlTemplate(accessToken: string, mode: Theme['mode']): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[mode]}`;
  return `${styleUrl}/tiles/${TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${accessToken}`;
}

/** UrlTile has no error event, so the world tile is requested to detect a bad token or no network. */
export async function verifyTileAccess(urlTemplate: string): Promise<void> {
  await axios.get(urlTemplate.replace('{z}/{x}/{y}', '0/0/0'), {
    responseType: 'arraybuffer',
    timeout: REQUEST_TIMEOUT_MS,
  });
}
