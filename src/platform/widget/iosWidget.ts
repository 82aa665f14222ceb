import { ExtensionStorage } from '@bacons/apple-targets';

import type { HomeScreenWidget } from '../../services/widget';

// targets/widget/ScheduleTimeline.swift has the same values, and app.json the same App Group.
const APP_GROUP = 'group.app.belfry.student';
const STORAGE_KEY = 'timeline';

export function createIosWidget(): HomeScreenWidget {
  const storage = new ExtensionStorage(APP_GROUP);
  return {
    setTimeline: async (timeline) => {
      if (timeline === null) storage.remove(STORAGE_KEY);
      else storage.set(STORAGE_KEY, JSON.stringify(timeline));
      ExtensionStorage.reloadWidget();
    },
  };
}
