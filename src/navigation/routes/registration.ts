import type { ScreenDefinitions } from '../types';

export type RegistrationParams = {
  Jobs: undefined;
  NewJob: undefined;
  JobDetail: { jobId: string };
  ServerAccess: { connectionId: string };
};

export const registrationScreens: Partial<ScreenDefinitions<RegistrationParams>> = {};
