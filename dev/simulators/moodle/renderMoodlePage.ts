import { createHtmlResponse, renderPage, type SimulatorResponse } from '../http';
import { renderActivityPage, renderDashboard, renderNotFoundPage } from '../learningPlatform/pages';
import {
  hasSubmitted,
  type PlatformActivity,
  type PlatformSession,
} from '../learningPlatform/state';
import { getActivityPath, getSesskey, toSeconds, type MoodleState } from './site';

function renderPreferences(
  state: MoodleState,
  session: PlatformSession,
  url: URL,
): SimulatorResponse {
  const config = {
    wwwroot: url.origin,
    sesskey: getSesskey(session),
    sessiontimeout: String(toSeconds(state.idleTimeoutMs)),
    usertimezone: state.timeZone,
  };
  const script = `<script>M.cfg = ${JSON.stringify(config)};</script>`;
  return createHtmlResponse(renderPage('Preferences', script));
}

function renderStatus(activity: PlatformActivity, isSubmitted: boolean): string {
  if (activity.kind === 'quiz') return `<p>${isSubmitted ? 'Finished' : 'No attempts yet'}</p>`;
  const submissionCell = isSubmitted
    ? '<td class="submissionstatussubmitted cell c1"><p>Submitted for grading</p></td>'
    : '<td class="cell c1"><p>No submissions have been made yet</p></td>';
  return `<div class="submissionstatustable"><table><tr>${submissionCell}</tr>
    <tr><td class="submissionnotgraded cell c1"><p>Not graded</p></td></tr></table></div>`;
}

export function renderMoodlePage(
  state: MoodleState,
  session: PlatformSession,
  url: URL,
): SimulatorResponse {
  if (url.pathname === '/user/preferences.php') return renderPreferences(state, session, url);
  if (['/', '/my/'].includes(url.pathname)) {
    return renderDashboard(state, session.username, getActivityPath);
  }
  const path = `${url.pathname}?id=${url.searchParams.get('id')}`;
  const activity = state.activities.find((candidate) => getActivityPath(candidate) === path);
  if (activity === undefined) return renderNotFoundPage();
  const statusHtml = renderStatus(activity, hasSubmitted(activity, session.username));
  return renderActivityPage(state, activity, statusHtml);
}
