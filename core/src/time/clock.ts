export interface Clock {
  getNowMs: () => number;
  sleep: (durationMs: number) => Promise<void>;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
