import { getActivePlan, type Plan } from '@belfry/core/model/user';

import { useProfile } from '../account/profile';
import { useNowMs } from '../ui/useNowMs';

export function useActivePlan(): Plan {
  const nowMs = useNowMs();
  return useProfile((profile) => getActivePlan(profile, nowMs));
}
