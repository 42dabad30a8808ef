import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchAtCourse,
  pressControl,
  relaunchApp,
  typeText,
} from '../../../testing/appDriver.js';
import {
  createCourseByProfessor,
  createCourseByTerm,
  createTermGroup,
} from '../../../testing/courseFixtures.js';
import { createCourse, createSchool } from '../../../testing/fixtures.js';
import { setMockConnection } from '../../../testing/mockNetInfo.js';
import { createTestPlatform } from '../../../testing/testPlatform.js';
import { MAXIMUM_SAVED_COURSE_COUNT, useCourseListStore } from '../../stores/courseListStore.js';

function openCourse(course = createCourse(), schoolFields = {}) {
  const platform = createTestPlatform({ courses: [course], schools: [createSchool(schoolFields)] });
  return launchAtCourse(platform);
}

/** Opens the course while `readCourse` stands in for the read of its document. */
function openCourseWithRead(readCourse) {
  const platform = createTestPlatform();
  const getDocument = platform.transport.getDocument.getMockImplementation();
  platform.transport.getDocument.mockImplementation((collectionName, id) =>
    collectionName === 'courses'
      ? readCourse(() => getDocument(collectionName, id))
      : getDocument(collectionName, id),
  );
  return launchAtCourse(platform);
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function listProfessorNames() {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('figures', () => {
  test('shows the rates, the baseline and each letter from one document read', async () => {
    const { transport } = await openCourse();

    expect(getButton('A rate 50.0%, MATH overall 40.0%')).toBeOnTheScreen();
    expect(getButton('GPA 3.10')).toBeOnTheScreen();
    expect(screen.getByLabelText('B, 25.0%, 5 graded')).toBeOnTheScreen();
    const readCollections = transport.getDocument.mock.calls.map(([name]) => name);
    expect(readCollections.sort()).toEqual(['courses', 'popularSubjects', 'schools']);
  });

  test('explains a figure when it is pressed', async () => {
    await openCourse();

    await pressControl('GPA 3.10');

    expect(screen.getByText('Computed from whole letters')).toBeOnTheScreen();
  });

  test('shows no figure, bar or trend for a pass/fail course', async () => {
    await openCourse(createCourseByTerm({ 'Fall 2026': { other: 30 } }));

    expect(getButton('A rate Not reported by this school')).toBeOnTheScreen();
    expect(screen.getByText('30 other (withdrawals and pass/fail marks)')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
    expect(screen.queryByRole('button', { name: 'See the trend' })).toBeNull();
  });

  test('says why a course is too small to show', async () => {
    await openCourse(createCourseByTerm({ 'Fall 2026': { other: 6 } }, { hasTooFewGraded: true }));

    expect(screen.getByText(/^Fewer than 5 students got a letter grade/)).toBeOnTheScreen();
  });
});

describe('term range', () => {
  test('a custom range changes the figures and says who it leaves out', async () => {
    const gradeGroups = [
      createTermGroup('Fall 2024', { c: 10 }),
      createTermGroup('Fall 2025', { instructorId: 'Okafor', a: 10 }),
      createTermGroup(['Fall 2024', 'Fall 2026'], { b: 7 }),
    ];
    await openCourse(createCourse({ gradeGroups }));

    await pressControl('Term range: All terms');
    await pressControl(/^Custom/, 'radio');
    await pressControl('Fall 2025');
    await pressControl('Fall 2026');

    expect(getButton('GPA 4.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Leaves out 7 students/)).toBeOnTheScreen();
  });

  test("an expanded term's counts do not move to the term that takes its row", async () => {
    const gradeGroups = [
      createTermGroup('Fall 2025', { instructorId: 'Okafor', a: 10 }),
      createTermGroup('Fall 2026', { instructorId: 'Okafor', b: 10 }),
    ];
    await openCourse(createCourse({ gradeGroups }));
    await pressControl('Term range: All terms');
    await pressControl(/^Custom/, 'radio');
    await pressControl('Fall 2025');
    await pressControl('Fall 2025');
    await pressControl(/^Terms/, 'tab');
    await pressControl(/^Fall 2025, A rate/);

    await pressControl(/^Term range:/);
    await pressControl(/^All terms/, 'radio');

    expect(getButton(/^Fall 2026, A rate/)).toBeCollapsed();
  });

  test('a range with no record offers all terms', async () => {
    await openCourse(createCourseByTerm({ 'Fall 2020': { a: 10 } }));
    await pressControl('Term range: All terms');
    await pressControl(/^Last 2 years/, 'radio');
    expect(screen.getByText('This course was last taught in Fall 2020.')).toBeOnTheScreen();

    await pressControl('Show all terms');

    expect(getButton('GPA 4.00')).toBeOnTheScreen();
  });
});

describe('professors', () => {
  test('lists an unlisted instructor and accounts for folded sections', async () => {
    const gradeGroups = [
      createTermGroup('Fall 2026', { instructorId: 'Okafor', a: 20 }),
      createTermGroup('Fall 2026', { b: 12 }),
      createTermGroup('Fall 2026', { hasMixedInstructors: true, c: 7 }),
    ];
    await openCourse(createCourse({ gradeGroups }));

    expect(screen.getByLabelText(/^Instructor not listed, .*12 students/)).toBeOnTheScreen();
    expect(screen.getByText(/^Plus 7 students/)).toBeOnTheScreen();
  });

  test('sorts a small sample last by A rate', async () => {
    await openCourse(
      createCourseByProfessor({ Varga: { a: 8 }, Reyes: { b: 30 }, Okafor: { a: 10, b: 10 } }),
    );

    await pressControl('Sort: Most recent');
    await pressControl('A rate', 'radio');

    expect(listProfessorNames()).toEqual(['Okafor', 'Reyes', 'Varga']);
  });

  test('filters a long list by name', async () => {
    const names = [...'ABCDEFGHIJKLM'].map((initial) => `${initial}${initial} Tarn`);
    await openCourse(
      createCourseByProfessor(Object.fromEntries(names.map((name) => [name, { a: 10 }]))),
    );

    await typeText('Filter professors by name', 'mm');

    expect(listProfessorNames()).toEqual(['MM Tarn']);
  });

  test('opens on terms at a school with no professors, and says why', async () => {
    await openCourse(createCourse(), { hasProfessorData: false });
    expect(screen.getByRole('tab', { name: 'Terms 1' })).toBeSelected();

    await pressControl('Professors', 'tab');

    expect(screen.getByText('Professors are not reported by this school')).toBeOnTheScreen();
  });
});

describe('saving and sharing', () => {
  test('a saved course opens offline after a relaunch', async () => {
    const platform = await openCourse();
    await pressControl('Save course');
    act(() => setMockConnection(false));
    await relaunchApp(platform);

    await pressControl(/^MATH 140,.*saved$/);

    expect(getButton('GPA 3.10')).toBeOnTheScreen();
    expect(getButton('Remove from saved courses')).toBeOnTheScreen();
  });

  test('a failed save is reported and the course stays unsaved', async () => {
    await openCourse();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Save course');

    expect(screen.getByText(/^Couldn't store that/)).toBeOnTheScreen();
    expect(getButton('Save course')).toBeOnTheScreen();
  });

  test('a save beyond the limit is refused', async () => {
    await openCourse();
    const savedCourses = Array.from({ length: MAXIMUM_SAVED_COURSE_COUNT }, (_, index) =>
      createCourse({ id: `saved-${index}`, schoolId: 'another-school' }),
    );
    act(() => useCourseListStore.setState({ savedCourses }));

    await pressControl('Save course');

    expect(screen.getByText(/^You have 200 saved courses/)).toBeOnTheScreen();
    expect(getButton('Save course')).toBeOnTheScreen();
  });

  test('a double tap shares once', async () => {
    const { share } = await openCourse();

    fireEvent.press(getButton('Share course'));
    await pressControl('Share course');

    expect(share.mock.calls).toEqual([[expect.stringContaining('A rate 50.0%, GPA 3.10')]]);
  });
});

describe('without a document', () => {
  test('shows a skeleton while loading', async () => {
    await openCourseWithRead(() => new Promise(() => {}));

    expect(screen.getByRole('progressbar', { name: 'Loading the course' })).toBeOnTheScreen();
  });

  test('recovers from a failed read', async () => {
    const readCourse = jest.fn((read) => read()).mockRejectedValueOnce(new Error('internal'));
    await openCourseWithRead(readCourse);
    expect(screen.getByText("Couldn't load this course")).toBeOnTheScreen();

    await pressControl('Try again');

    expect(getButton('GPA 3.10')).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await openCourseWithRead(async () => {
      setMockConnection(false);
      throw new Error('unknown');
    });

    expect(screen.getByText('Connect to load this course')).toBeOnTheScreen();
  });

  test('a removed course can be taken off the lists', async () => {
    const platform = await openCourse();
    platform.documents.courses.clear();
    await relaunchApp(platform);
    await pressControl(/^MATH 140, Calculus I/);
    expect(screen.getByText('MATH 140 is no longer listed')).toBeOnTheScreen();

    await pressControl('Remove from your courses');
    await advanceTime();

    expect(screen.getByText('Courses you open stay here')).toBeOnTheScreen();
  });
});
