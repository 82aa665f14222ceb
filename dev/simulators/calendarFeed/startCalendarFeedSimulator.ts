import type { ListenOptions } from '../../backend/httpServer';
import type { SimulatorRequest, SimulatorResponse } from '../http';
import { startSimulatorServer, type SimulatorServer } from '../simulatorServer';
import { renderSemesterFeed } from './renderSemesterFeed';

const FEED_PATH = '/timetable.ics';
const FEED_TOKEN = 'demo';

export interface CalendarFeedSimulator extends SimulatorServer {
  feedUrl: string;
  /** Replaces the generated semester. */
  setFeedText: (text: string) => void;
}

export async function startCalendarFeedSimulator(
  options: ListenOptions = {},
): Promise<CalendarFeedSimulator> {
  let feedText = renderSemesterFeed(Date.now());

  function handleRequest({ url }: SimulatorRequest): SimulatorResponse {
    if (url.pathname !== FEED_PATH) return { status: 404 };
    if (url.searchParams.get('token') !== FEED_TOKEN) return { status: 403 };
    return {
      status: 200,
      headers: { 'Content-Type': 'text/calendar; charset=utf-8' },
      body: feedText,
    };
  }

  const server = await startSimulatorServer(handleRequest, options);
  return {
    ...server,
    feedUrl: `${server.origin}${FEED_PATH}?token=${FEED_TOKEN}`,
    setFeedText: (text) => {
      feedText = text;
    },
  };
}
