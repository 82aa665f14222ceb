import type { TimeRange } from '@belfry/core/model/primitives';
import { escapeUTF8 } from 'entities';

import { renderButton } from './layout';
import { formatPortalTime } from './portalTime';
import type { PageContext } from './sessions';
import { getEnrolmentStatus, isOpen, type Target } from './tissState';
import { WORDING } from './wording';

/** A target as one page load shows it. */
export interface OptionRow {
  target: Target;
  idPrefix: string;
  buttonName: string;
  /** The register and the deregister button take the same position. Null without a button. */
  action: 'register' | 'deregister' | null;
}

function getStatusText({ state, session, request, language }: PageContext, target: Target): string {
  const { statuses } = WORDING[language];
  const status = getEnrolmentStatus(target, session.username);
  if (status === 'registered') return statuses.registered;
  if (status === 'pre_registered') return state.settings.preRegisteredStatus;
  if (status === 'waiting_list') return state.settings.waitingListStatus;
  if (request.arrivedAt < target.opensAt) {
    return `${statuses.notOpen} ${formatPortalTime(target.opensAt, 'dd.MM.yy HH:mm')}`;
  }
  if (request.arrivedAt >= target.closesAt) return statuses.closed;
  return isOpen(target, request.arrivedAt) ? statuses.open : statuses.notPossible;
}

function renderDateRow({ startsAt, endsAt }: TimeRange, otherCells: string[]): string {
  const cells = [
    formatPortalTime(startsAt, 'dd.MM.yyyy'),
    formatPortalTime(startsAt, 'HH:mm'),
    formatPortalTime(endsAt, 'HH:mm'),
    ...otherCells,
  ];
  return `<tr><td>${cells.join('</td><td>')}</td></tr>`;
}

function renderDates({ meetings, slots }: Target): string {
  const meetingRows = meetings.map((meeting) =>
    renderDateRow(meeting, [escapeUTF8(meeting.room), '']),
  );
  const slotRows = slots.map((slot) => renderDateRow(slot, [slot.username ? '1 / 1' : '0 / 1']));
  const slotItem = `<li><label>Slots</label><table><tbody>${slotRows.join('')}</tbody></table></li>`;
  return `<li><table><tbody>${meetingRows.join('')}</tbody></table></li>${slots.length > 0 ? slotItem : ''}`;
}

function renderDetails({ language }: PageContext, row: OptionRow): string {
  const { target, idPrefix, buttonName, action } = row;
  const wording = WORDING[language];
  const renderItem = (label: string, id: string, value: string, suffix = ''): string =>
    `<li><label>${label}</label><span id="${idPrefix}:${id}">${value}</span>${suffix}</li>`;
  const renderTime = (label: string, id: string, epochMs: number): string =>
    renderItem(label, id, formatPortalTime(epochMs, 'dd.MM.yyyy, HH:mm'));

  const isCourse = target.kind === 'course';
  const capacity = String(target.capacity ?? wording.unlimited);
  const items = [
    renderItem(wording.participants, 'members', `${target.participantCount} / `, capacity),
    renderTime(wording.opens, isCourse ? 'begin' : 'appBeginn', target.opensAt),
    renderTime(wording.closes, isCourse ? 'end' : 'appEnd', target.closesAt),
    renderTime(wording.deregistrationEnds, 'deregEnd', target.closesAt),
    renderDates(target),
  ];
  if (target.hasWaitingList) {
    const entries = [...target.enrolments.values()].filter((status) => status === 'waiting_list');
    items.push(renderItem(wording.waitingList, 'waitingList', String(entries.length)));
  }
  if (action) {
    const isPreRegistration = action === 'register' && target.requiresStaffConfirmation;
    const label = isPreRegistration ? wording.preRegister : wording[action];
    items.push(`<li>${renderButton(buttonName, label)}</li>`);
  }
  return items.join('\n');
}

export function renderOption(context: PageContext, row: OptionRow): string {
  const { target } = row;
  const examMeeting = target.kind === 'exam' ? target.meetings[0] : undefined;
  const date = examMeeting ? formatPortalTime(examMeeting.startsAt, 'dd.MM.yyyy') : '';
  const toggleId = target.examId === null ? '' : ` id="toggleContent${target.examId}"`;
  return `<div class="groupWrapper"><div class="groupHeaderWrapper clearfix">
<div class="header_element titleCol titleColStudent groupHeadertrigger"><span class="bold">${escapeUTF8(target.name)} </span>${date}</div>
<div class="header_element"><span class="bold">${escapeUTF8(getStatusText(context, target))} </span></div>
<div class="rightLink">${target.participantCount} / ${target.capacity ?? '∞'}</div></div>
<div class="toggleAll"${toggleId}><fieldset><ol>${renderDetails(context, row)}</ol></fieldset></div></div>`;
}
