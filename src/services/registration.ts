export interface RegistrationServices {
  /** While true, the screen does not turn off, so the app stays in the foreground. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
