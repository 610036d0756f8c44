import type { Scene, SceneContext } from '../scene';

async function openGroupList({ t, openTab, tapText }: SceneContext): Promise<void> {
  await openTab('devices');
  await tapText(t('devices.segments.groups'));
}

/** Creates a scene that opens a group and then taps the controls with these translation keys. */
function createGroupScene(name: string, groupName: string, keys: string[] = []): Scene {
  return {
    name,
    async open(context) {
      await openGroupList(context);
      await context.tapText(groupName);
      for (const key of keys) await context.tapText(context.t(key));
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list', open: openGroupList },
  { name: 'empty', login: 'empty', open: openGroupList },
  createGroupScene('detail', 'West row'),
  createGroupScene('stop', 'West row', ['groups.allOff']),
  createGroupScene('form', 'West row', ['groups.edit']),
  createGroupScene('fanPicker', 'West row', ['groups.edit', 'groups.fans']),
  // The only working fan of this group is already on, so the action changes nothing.
  createGroupScene('result', 'Feed alley', ['groups.allOn']),
];
