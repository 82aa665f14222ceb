import type { CommunitySummary } from '@belfry/core/model/community';
import type { Report } from '@belfry/core/model/post';
import { createContext, useContext } from 'react';

import type { LiveDocuments } from '../../sync/useLiveDocuments';

/** The community that the current screen shows, as its member sees it. */
export interface OpenCommunity {
  community: CommunitySummary;
  isModerator: boolean;
  memberCount: number | undefined;
  moderatorIds: ReadonlySet<string | null>;
  blockedUserIds: ReadonlySet<string | null>;
  /** Loaded for a moderator only. */
  openReports: LiveDocuments<Report>;
}

export const OpenCommunityContext = createContext<OpenCommunity | null>(null);

export function useOpenCommunity(): OpenCommunity {
  const openCommunity = useContext(OpenCommunityContext);
  if (openCommunity === null) throw new Error('useOpenCommunity requires a CommunityProvider');
  return openCommunity;
}
