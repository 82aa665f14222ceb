import type { CatalogueCourse } from '@belfry/core/model/catalogue';
import type { JobKind } from '@belfry/core/model/job';

import type { TargetSelection } from '../../registration/form/useJobForm';
import { JobCatalogueScreen } from '../../screens/JobCatalogueScreen';
import { JobDetailScreen } from '../../screens/JobDetailScreen';
import { JobsScreen } from '../../screens/JobsScreen';
import { JobTargetsScreen } from '../../screens/JobTargetsScreen';
import { NewJobScreen } from '../../screens/NewJobScreen';
import { ServerAccessScreen } from '../../screens/ServerAccessScreen';
import type { ScreenDefinitions } from '../types';

export type RegistrationParams = {
  Jobs: undefined;
  NewJob: { draftId?: string; repeatedJobId?: string; selection?: TargetSelection } | undefined;
  JobCatalogue: { connectionId: string; kind: JobKind };
  JobTargets: { connectionId: string; kind: JobKind; course: CatalogueCourse };
  JobDetail: { jobId: string };
  ServerAccess: { connectionId: string };
};

export const registrationScreens: ScreenDefinitions<RegistrationParams> = {
  Jobs: { component: JobsScreen, path: 'jobs' },
  NewJob: { component: NewJobScreen, isForm: true },
  JobCatalogue: { component: JobCatalogueScreen },
  JobTargets: { component: JobTargetsScreen },
  JobDetail: { component: JobDetailScreen, path: 'jobs/:jobId' },
  ServerAccess: { component: ServerAccessScreen, isForm: true },
};
