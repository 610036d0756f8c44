import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { UsageError } from '../launcher/runCommand';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

async function loadSceneFile(fileName: string): Promise<Scene[]> {
  const { scenes }: { scenes: Scene[] } = await import(pathToFileURL(path.join(SCENES_DIRECTORY, fileName)).href);
  return scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}-${scene.name}` }));
}

async function loadScenesWithPrefix(prefix: string): Promise<Scene[]> {
  const fileNames = await readdir(SCENES_DIRECTORY);
  const matchingFileNames = fileNames.filter(
    (name) => name.startsWith(prefix) || prefix.startsWith(path.parse(name).name),
  );
  const scenes = (await Promise.all(matchingFileNames.map(loadSceneFile))).flat();
  const matchingScenes = scenes.filter(({ name }) => name.startsWith(prefix));
  if (matchingScenes.length === 0) {
    throw new UsageError(`No scene name starts with "${prefix}". The scene files are ${fileNames.join(', ')}.`);
  }
  return matchingScenes;
}

/** Returns the scenes, named `<file>-<scene>`, whose name starts with one of `namePrefixes`; all if it is empty. */
export async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  return (await Promise.all((namePrefixes.length > 0 ? namePrefixes : ['']).map(loadScenesWithPrefix))).flat();
}
