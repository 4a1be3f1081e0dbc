import { readFileSync } from 'node:fs';

const contentsByName = new Map<string, Buffer>();

/** A file of server/assets, which is read once. */
export function readAsset(name: string): Buffer {
  const contents =
    contentsByName.get(name) ?? readFileSync(new URL(`../assets/${name}`, import.meta.url));
  contentsByName.set(name, contents);
  return contents;
}
