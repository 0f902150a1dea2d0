import {
  computeSparklineDomain,
  computeValueDomain,
  createScale,
  decimatePoints,
  listBandSteps,
  listTimeTicks,
  listValueTicks,
} from '../../src/utils/chartLayout';

const toTime = (...fields) => new Date(...fields).getTime();

describe('createScale', () => {
  it('spaces dates by the time between them', () => {
    const times = [toTime(2026, 0, 1), toTime(2026, 0, 2), toTime(2026, 6, 1)];
    expect(
      times.map(createScale([times[0], times[2]], [0, 181])).map(Math.round),
    ).toEqual([0, 1, 181]);
  });

  it('centres a single date', () => {
    expect(createScale([5, 5], [0, 300])(5)).toBe(150);
  });
});

describe('computeValueDomain', () => {
  it('leaves out a distant bound, which would flatten the line', () => {
    expect(computeValueDomain([64, 11], [15, 150])[1]).toBeLessThan(80);
  });

  it('includes the nearest bound however far it is', () => {
    expect(computeValueDomain([17, 18], [35])[1]).toBeGreaterThan(35);
  });

  it('shows the whole range around a single value', () => {
    const [start, end] = computeValueDomain([42], [15, 150]);
    expect([start < 15, end > 150]).toEqual([true, true]);
  });

  it('has a height when every value is zero', () => {
    expect(computeValueDomain([0, 0], [])).toEqual([-1, 1]);
  });
});

describe('computeSparklineDomain', () => {
  it('does not stretch a small change over the full height', () => {
    expect(computeSparklineDomain([98, 100])).toEqual([89, 109]);
  });
});

describe('listValueTicks', () => {
  it('returns round numbers and no negative one for positive data', () => {
    expect(listValueTicks([-25, 71], false)).toEqual([0, 20, 40, 60]);
  });
});

describe('listTimeTicks', () => {
  it.each([
    ['year', toTime(2023, 5, 1)],
    ['monthYearShort', toTime(2026, 1, 10)],
    ['dayMonthShort', toTime(2026, 5, 3)],
    ['short', toTime(2026, 5, 9)],
  ])('labels with the style %s', (dateStyle, start) => {
    expect(listTimeTicks([start, toTime(2026, 5, 9)], 4).dateStyle).toBe(
      dateStyle,
    );
  });

  it('returns one label fewer for months', () => {
    expect(
      listTimeTicks([toTime(2026, 0, 2), toTime(2026, 11, 30)], 4).times,
    ).toHaveLength(3);
  });

  it('returns no more labels than fit', () => {
    expect(
      listTimeTicks([toTime(2000, 0, 1), toTime(2026, 0, 1)], 4).times,
    ).toHaveLength(4);
  });
});

describe('listBandSteps', () => {
  const FIRST_RANGE = { low: 15, high: 150 };

  it('steps halfway between two different ranges', () => {
    const points = [
      { x: 10, range: FIRST_RANGE },
      { x: 50, range: FIRST_RANGE },
      { x: 90, range: { low: 30, high: 400 } },
    ];
    expect(listBandSteps(points, 100)).toEqual([
      { left: 0, right: 70, low: 15, high: 150 },
      { left: 70, right: 100, low: 30, high: 400 },
    ]);
  });

  it('leaves a gap at a result without a range', () => {
    expect(
      listBandSteps([{ x: 10, range: FIRST_RANGE }, { x: 90 }], 100),
    ).toEqual([{ left: 0, right: 50, ...FIRST_RANGE }]);
  });
});

describe('decimatePoints', () => {
  it('keeps the ends and the extremes of a column, in order', () => {
    const points = [5, 6, 90, 4, 1, 7, 5].map((y, x) => ({ x, y }));
    expect(decimatePoints(points, 10).map(({ y }) => y)).toEqual([5, 90, 1, 5]);
  });

  it('keeps points that are in separate columns', () => {
    const points = [0, 10, 20].map(x => ({ x, y: 5 }));
    expect(decimatePoints(points, 10)).toEqual(points);
  });
});
