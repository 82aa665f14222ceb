import { bundleExtension } from '../../scripts/bundleExtension';
import type { DevEnvironment } from '../environment';
import { getRelayUrl } from './getRelayUrl';

/** Builds the extension against the emulators of `environment`. */
export function buildDevExtension(environment: DevEnvironment, outputDirectory: string): void {
  bundleExtension({ relayUrl: getRelayUrl(environment), outputDirectory });
}
