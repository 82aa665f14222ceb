import { escapeUTF8 } from 'entities';

import { createHtmlResponse, renderPage, type SimulatorResponse } from '../http';
import { hasSubmitted, type PlatformActivity, type PlatformState } from './state';

function formatDeadline({ dueAt }: PlatformActivity, timeZone: string): string {
  if (dueAt === null) return 'No due date';
  const options = { timeZone, dateStyle: 'full', timeStyle: 'short' } as const;
  return `Due ${new Date(dueAt).toLocaleString('en-GB', options)}`;
}

export function renderDashboard(
  state: PlatformState,
  username: string,
  getActivityPath: (activity: PlatformActivity) => string,
): SimulatorResponse {
  function renderLink(activity: PlatformActivity): string {
    const link = `<a href="${getActivityPath(activity)}">${escapeUTF8(activity.title)}</a>`;
    return `<p>${link}</p><p>${formatDeadline(activity, state.timeZone)}</p>`;
  }

  const openActivities = state.activities.filter((activity) => !hasSubmitted(activity, username));
  const sections = state.courses.map((course) => {
    const links = openActivities.filter((activity) => activity.course === course).map(renderLink);
    return `<h2>${escapeUTF8(course.name)}</h2>${links.join('') || '<p>Nothing to submit.</p>'}`;
  });
  return createHtmlResponse(
    renderPage('Dashboard', `<p>Signed in as ${escapeUTF8(username)}.</p>${sections.join('')}`),
  );
}

export function renderActivityPage(
  state: PlatformState,
  activity: PlatformActivity,
  statusHtml: string,
): SimulatorResponse {
  const instructions =
    activity.kind === 'quiz'
      ? 'You have one attempt and 30 minutes. The quiz covers the last two lectures.'
      : 'Upload your work as one PDF file. Name every source that you used.';
  const bodyHtml = `<p>${escapeUTF8(activity.course.name)}</p>
    <p>${formatDeadline(activity, state.timeZone)}</p>
    <h2>Instructions</h2><p>${instructions}</p>
    <h2>Submission status</h2>${statusHtml}
    <p><a href="/">Back to the dashboard</a></p>`;
  return createHtmlResponse(renderPage(activity.title, bodyHtml));
}

export function renderNotFoundPage(): SimulatorResponse {
  const bodyHtml = '<p><a href="/">Go to the dashboard</a></p>';
  return createHtmlResponse(renderPage('Page not found', bodyHtml), 404);
}

export function renderMaintenancePage(): SimulatorResponse {
  const page = renderPage('Under maintenance', '<p>The site is currently not available.</p>');
  const response = createHtmlResponse(page, 503);
  return { ...response, headers: { ...response.headers, 'Retry-After': '300' } };
}
