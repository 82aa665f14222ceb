import fc from 'fast-check';
import { expect, it } from 'vitest';

import { estimateClock, getProbeTimeMs, getSendTimeMs } from './clockEstimate';

const RUN_AT = 1_000_000;

/** One probe for each entry of `delays`, which are added to the link's latencies. */
function collectSamples({ offsetMs, outboundMs, inboundMs }, delays) {
  const samples = [];
  let sentAt = RUN_AT - 120_000;
  for (const [outboundDelayMs, inboundDelayMs] of delays) {
    const portalTimeMs = sentAt + outboundMs + outboundDelayMs + offsetMs;
    const roundTripMs = outboundMs + outboundDelayMs + inboundMs + inboundDelayMs;
    samples.push({ sentAt, roundTripMs, portalDateMs: Math.floor(portalTimeMs / 1000) * 1000 });
    sentAt = getProbeTimeMs(estimateClock(samples), sentAt + roundTripMs);
  }
  return samples;
}

function getArrivalMs(link, delays) {
  const sendTimeMs = getSendTimeMs(RUN_AT, estimateClock(collectSamples(link, delays)));
  return sendTimeMs + link.outboundMs + link.offsetMs - RUN_AT;
}

const linkArbitrary = fc.record({
  offsetMs: fc.integer({ min: -60_000, max: 60_000 }),
  outboundMs: fc.nat(300),
  inboundMs: fc.nat(300),
});

it('is never early, whatever the offset, the asymmetry, the delays and the sample count', () => {
  const delaysArbitrary = fc.array(fc.tuple(fc.nat(500), fc.nat(500)), { maxLength: 9 });

  fc.assert(
    fc.property(linkArbitrary, delaysArbitrary, (link, delays) => {
      expect(getArrivalMs(link, [...delays, [0, 0]])).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('arrives within 12 ms of the opening after 10 probes on a steady link', () => {
  fc.assert(
    fc.property(linkArbitrary, (link) => {
      expect(getArrivalMs(link, Array(10).fill([0, 0]))).toBeLessThanOrEqual(12);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('is not early when its only sample includes a handshake', () => {
  const link = { offsetMs: 900, outboundMs: 20, inboundMs: 20 };

  expect(getArrivalMs(link, [[80, 0]])).toBe(45);
});

it('rejects a Date header that does not advance', () => {
  const samples = [0, 1000, 2000, 3000].map((sentAt) => ({
    sentAt,
    roundTripMs: 40,
    portalDateMs: 0,
  }));

  expect(estimateClock(samples)).toBeNull();
});

it('rejects a Date header that is an hour off', () => {
  expect(estimateClock([{ sentAt: 0, roundTripMs: 40, portalDateMs: 3_600_000 }])).toBeNull();
});

it('follows the slower clock when two servers disagree', () => {
  const samples = [
    { sentAt: 700, roundTripMs: 40, portalDateMs: 1000 },
    { sentAt: 1900, roundTripMs: 40, portalDateMs: 1000 },
    { sentAt: 2700, roundTripMs: 40, portalDateMs: 3000 },
  ];

  expect(getSendTimeMs(10_000, estimateClock(samples))).toBe(9905);
});
