import uuid from 'react-native-uuid';

/** Unique, but not secret: the generator is not cryptographic. */
export function generateId(): string {
  return uuid.v4();
}

/** The id of a synced record that the student creates. */
export function generateRecordId(userId: string): string {
  return `${userId}_${generateId()}`;
}
