import type { HomeScreenWidget } from '../../src/services/widget';

interface FakeWidget extends HomeScreenWidget {
  /** The JSON that a phone would store for its widget. */
  serializedTimeline: string | null;
}

export function createFakeWidgetServices(): { widget: FakeWidget } {
  const widget: FakeWidget = {
    serializedTimeline: null,
    setTimeline: async (timeline) => {
      widget.serializedTimeline = timeline === null ? null : JSON.stringify(timeline);
    },
  };
  return { widget };
}
