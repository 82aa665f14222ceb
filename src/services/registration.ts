export type RegistrationServices = object;
