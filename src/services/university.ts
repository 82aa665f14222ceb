export type UniversityServices = object;
