import type { Institution } from '@belfry/core/model/institution';

import type { ServerServices } from '../../functions/src/ServerServices';

export async function seedDiscussions(
  _services: ServerServices,
  _institution: Institution,
  _moderatorId: string,
): Promise<void> {}
