import type { PickedFile } from '../../../src/services/device';
import { getOrigin, readInheritedEnvironment } from '../../environment';

/** The media server has these files from its start. */
export const SAMPLE_FILES = {
  image: { name: 'whiteboard.svg', mime: 'image/svg+xml', bytes: 86_000 },
  file: { name: 'problem-set-9.pdf', mime: 'application/pdf', bytes: 245_760 },
  voice: { name: 'recording.wav', mime: 'audio/wav', bytes: 384_044 },
};
export type SampleKind = keyof typeof SAMPLE_FILES;

export const SAMPLE_VOICE_DURATION_SEC = 48;

export function getMediaOrigin(): string {
  return getOrigin(readInheritedEnvironment(), 'media');
}

export function getUploadDirectory(ownerId: string): string {
  return `/files/${ownerId}/`;
}

export function getSampleFile(kind: SampleKind): PickedFile {
  return { ...SAMPLE_FILES[kind], uri: `${getMediaOrigin()}/samples/${SAMPLE_FILES[kind].name}` };
}
