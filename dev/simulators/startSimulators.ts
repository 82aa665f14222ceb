import type { StopService } from '../backend/childProcess';
import type { ListenOptions } from '../backend/httpServer';
import { getPort, type DevEnvironment, type ServiceName } from '../environment';
import { startBannerSimulator, type BannerSimulator } from './banner/startBannerSimulator';
import {
  startCalendarFeedSimulator,
  type CalendarFeedSimulator,
} from './calendarFeed/startCalendarFeedSimulator';
import { startCanvasSimulator, type CanvasSimulator } from './canvas/startCanvasSimulator';
import { startIdentityProvider, type IdentityProvider } from './identityProvider';
import { startMoodleSimulator, type MoodleSimulator } from './moodle/startMoodleSimulator';
import { startTissSimulator, type TissSimulator } from './tiss/startTissSimulator';

export interface Simulators {
  identityProvider: IdentityProvider;
  tiss: TissSimulator;
  moodle: MoodleSimulator;
  banner: BannerSimulator;
  canvas: CanvasSimulator;
  calendarFeed: CalendarFeedSimulator;
  origins: string[];
  stop: StopService;
}

/** Without `environment`, each simulator listens on a free loopback port. */
export async function startSimulators(environment?: DevEnvironment): Promise<Simulators> {
  const getAddress = (service: ServiceName): ListenOptions =>
    environment ? { host: environment.host, port: getPort(environment, service) } : {};
  const identityProvider = await startIdentityProvider(getAddress('identityProvider'));
  const simulators = {
    identityProvider,
    tiss: await startTissSimulator({ ...getAddress('tiss'), identityProvider }),
    moodle: await startMoodleSimulator({ ...getAddress('moodle'), identityProvider }),
    banner: await startBannerSimulator({ ...getAddress('banner'), identityProvider }),
    canvas: await startCanvasSimulator({ ...getAddress('canvas'), identityProvider }),
    calendarFeed: await startCalendarFeedSimulator(getAddress('calendarFeed')),
  };
  const servers = Object.values(simulators);
  return {
    ...simulators,
    origins: servers.map((server) => server.origin),
    stop: async () => {
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}
