import type { JobMode, JobState } from '@belfry/core/model/job';

import type { Tone } from '../theme/tones';
import type { IconName } from '../ui/Icon';

export const STATE_APPEARANCES: Record<JobState | 'draft', { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  scheduled: { icon: 'flash', tone: 'primary' },
  preparing: { icon: 'flash', tone: 'info' },
  running: { icon: 'flash', tone: 'info' },
  succeeded: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'remove', tone: 'neutral' },
};

export const MODE_ICONS: Record<JobMode, IconName> = {
  server: 'cloud-outline',
  local: 'phone-portrait-outline',
};
