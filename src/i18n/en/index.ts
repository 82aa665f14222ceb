import { account } from './account';
import { attendance } from './attendance';
import { authenticator } from './authenticator';
import { billing } from './billing';
import { browserLink } from './browserLink';
import { calendar } from './calendar';
import { common } from './common';
import { courses } from './courses';
import { coursework } from './coursework';
import { discussions } from './discussions';
import { home } from './home';
import { notifications } from './notifications';
import { registration } from './registration';
import { reminders } from './reminders';
import { settings } from './settings';
import { university } from './university';
import { widget } from './widget';

export const en = {
  account,
  attendance,
  authenticator,
  billing,
  browserLink,
  calendar,
  common,
  courses,
  coursework,
  discussions,
  home,
  notifications,
  registration,
  reminders,
  settings,
  university,
  widget,
};
