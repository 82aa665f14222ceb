import type { ServerServices } from '../../functions/src/ServerServices';
import type { DevEnvironment } from '../environment';
import { startMediaServer } from '../fakes/discussions/startMediaServer';
import { createDevServerServices } from '../functions/createDevServerServices';
import { createDemoInstitutions, type DemoInstitutions } from '../seed/demoInstitutions';
import { startSimulators, type Simulators } from '../simulators/startSimulators';
import type { AddCleanup } from './runCommand';
import { startControlServer } from './startControlServer';

export interface DemoBackend {
  environment: DevEnvironment;
  services: ServerServices;
  simulators: Simulators;
  institutions: DemoInstitutions;
}

/** Starts the servers that run in this process, beside running emulators. */
export async function startDemoServers(
  environment: DevEnvironment,
  addCleanup: AddCleanup,
): Promise<DemoBackend> {
  const services = createDevServerServices();
  const simulators = await startSimulators(environment);
  addCleanup(simulators.stop);
  addCleanup((await startControlServer(environment, services, simulators)).stop);
  addCleanup((await startMediaServer(environment)).stop);
  return { environment, services, simulators, institutions: createDemoInstitutions(simulators) };
}
