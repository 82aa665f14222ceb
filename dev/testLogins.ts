export const STUDENT_LOGIN = {
  email: 'student@belfry.test',
  password: 'belfry-student',
  displayName: 'Test Student',
};

export const MODERATOR_LOGIN = {
  email: 'moderator@belfry.test',
  password: 'belfry-moderator',
  displayName: 'Test Moderator',
};

/** The simulated identity provider accepts this password and secret for any user name. */
export const PORTAL_LOGIN = {
  username: 'e1234567',
  password: 'belfry-portal',
  totpSecret: 'JBSWY3DPEHPK3PXP',
};
