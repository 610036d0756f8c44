import type { Scene, SceneContext } from '../scene';

async function openGroupList({ t, openTab, tapText }: SceneContext): Promise<void> {
  await openTab('devices');
  await tapText(t('devices.segments.groups'));
}

/** Creates a scene that opens a group and then taps the control with the translation key `key`. */
function createGroupScene(name: string, groupName: string, key?: string): Scene {
  return {
    name,
    async open(context) {
      await openGroupList(context);
      await context.tapText(groupName);
      if (key) await context.tapText(context.t(key));
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list', open: openGroupList },
  createGroupScene('detail', 'West row'),
  createGroupScene('stop', 'West row', 'groups.allOff'),
  createGroupScene('form', 'West row', 'groups.edit'),
  // The only working fan of this group is already on, so the action changes nothing.
  createGroupScene('result', 'Feed alley', 'groups.allOn'),
];
