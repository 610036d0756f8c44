import { TAB_NAMES, type Scene } from '../scene';

export const scenes: Scene[] = TAB_NAMES.map((name) => ({ name, open: ({ openTab }) => openTab(name) }));
