import { getOrigin, PROJECT_ID, type DevEnvironment } from '../environment';

export function getFunctionUrl(environment: DevEnvironment, functionName: string): string {
  return `${getOrigin(environment, 'functions')}/${PROJECT_ID}/us-central1/${functionName}`;
}

export async function runScheduledFunction(
  environment: DevEnvironment,
  functionName: string,
): Promise<void> {
  const url = `${getFunctionUrl(environment, 'runScheduled')}/${functionName}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`${functionName} returned status ${response.status}`);
}
