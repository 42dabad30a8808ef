import { createCourseByTerm } from '../../../testing/courseFixtures.js';
import { createSchool } from '../../../testing/fixtures.js';
import { buildTrendView } from '../courseViews.js';
import { describeChange, describeGaps, describeTrend } from '../trendText.js';

/** Returns the term trend of a fall-only course. */
function buildView(countsByYear, school = createSchool()) {
  const entries = Object.entries(countsByYear).map(([year, counts]) => [`Fall ${year}`, counts]);
  return buildTrendView(createCourseByTerm(Object.fromEntries(entries)), school, { unit: 'term' });
}

function describeGapsBetween(years) {
  const { periods } = buildView(Object.fromEntries(years.map((year) => [year, { a: 10 }])));
  return describeGaps(periods, 'term');
}

describe('the change sentence', () => {
  const LOW = { a: 5, b: 15 };
  const HIGH = { a: 10, b: 10 };

  test('compares the pooled first two years with the last two', () => {
    const { change } = buildView({ 2020: LOW, 2021: HIGH, 2022: LOW, 2023: HIGH, 2024: HIGH });

    expect(describeChange(change)).toEqual({
      headline: 'up 12.5 points',
      detail: '50.0% from Fall 2023 to Fall 2024, against 37.5% from Fall 2020 to Fall 2021.',
    });
  });

  test('subtracts the rates as they are shown', () => {
    const [twoThirds, oneThird] = [
      { a: 20, b: 10 },
      { a: 10, b: 20 },
    ];
    const { change } = buildView({
      2020: twoThirds,
      2021: twoThirds,
      2022: oneThird,
      2023: oneThird,
    });

    expect(describeChange(change).headline).toBe('down 33.4 points');
  });

  test('calls a change under one point about the same', () => {
    const { change } = buildView({ 2020: HIGH, 2021: HIGH, 2022: HIGH, 2023: { a: 51, b: 50 } });

    expect(describeChange(change).headline).toBe('about the same');
  });

  test('is not swayed by a latest year that has only a spring', () => {
    const entries = [2020, 2021, 2022, 2023].flatMap((year) => [
      [`Spring ${year}`, LOW],
      [`Fall ${year}`, HIGH],
    ]);
    const course = createCourseByTerm({ ...Object.fromEntries(entries), 'Spring 2024': LOW });

    expect(buildTrendView(course, createSchool(), { unit: 'year' }).change.points).toBe(0);
  });

  test('is absent when the two ends overlap', () => {
    expect(buildView({ 2020: LOW, 2021: LOW, 2022: HIGH }).change).toBeNull();
  });

  test('needs two terms with letter grades at each end', () => {
    expect(
      buildView({ 2020: { b: 90 }, 2021: { other: 40 }, 2022: LOW, 2023: HIGH }).change,
    ).toBeNull();
  });

  test('needs 30 graded at each end', () => {
    expect(buildView({ 2020: LOW, 2021: { a: 9 }, 2022: LOW, 2023: HIGH }).change).toBeNull();
  });
});

describe('the gap caption', () => {
  test('is absent when there is no gap', () => {
    expect(describeGapsBetween([2020, 2021])).toBeNull();
  });

  test('names single terms and shortens a long run', () => {
    expect(describeGapsBetween([2015, 2017, 2022])).toBe(
      'No record for Fall 2016 and Fall 2018 to Fall 2021.',
    );
  });

  test('names the latest gaps and counts the rest', () => {
    expect(describeGapsBetween([2010, 2012, 2014, 2016, 2018, 2020, 2022])).toBe(
      'No record for Fall 2015, Fall 2017, Fall 2019, Fall 2021 and 2 earlier terms.',
    );
  });

  test('gives each kind of gap its own reason', () => {
    const { periods } = buildView({ 2020: { a: 10 }, 2022: { other: 10 }, 2023: { a: 10 } });

    expect(describeGaps(periods, 'term')).toBe(
      'No record for Fall 2021. No letter grades for Fall 2022.',
    );
  });
});

test('the spoken summary gives the span and extremes of supported figures only', () => {
  const school = createSchool({ hasGpa: false });
  const { periods } = buildView({ 2020: { a: 10 }, 2021: { a: 5, b: 5 } }, school);

  expect(describeTrend(periods, 'term')).toBe(
    'Trend by term, Fall 2020 to Fall 2021. A rate ranges from 50.0% in Fall 2021 to 100.0% in Fall 2020.',
  );
});
