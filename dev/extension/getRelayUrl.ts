import { getOrigin, PROJECT_ID, type DevEnvironment } from '../environment';

export function getRelayUrl(environment: DevEnvironment): string {
  return `${getOrigin(environment, 'functions')}/${PROJECT_ID}/us-central1/relay`;
}
