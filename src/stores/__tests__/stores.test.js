import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCourse } from '../../../testing/fixtures.js';
import { cacheKeys } from '../../storage/cacheKeys.js';
import {
  loadCourseLists,
  recordOpenedCourse,
  saveCourse,
  useCourseListStore,
} from '../courseListStore.js';
import { getRetentionPriority } from '../getRetentionPriority.js';
import {
  addRecentSearch,
  loadSearchHistory,
  useSearchHistoryStore,
} from '../searchHistoryStore.js';

beforeEach(() => Promise.all([loadCourseLists(), loadSearchHistory()]));

function listSavedIds() {
  return useCourseListStore.getState().savedCourses.map((course) => course.id);
}

function listRecentQueries() {
  return useSearchHistoryStore.getState().recentSearches.map((search) => search.query);
}

test('keeps the 10 newest searches', async () => {
  for (let number = 1; number <= 12; number += 1)
    await addRecentSearch({ schoolId: 'a', query: `math ${number}` });

  expect([listRecentQueries().length, listRecentQueries()[0]]).toEqual([10, 'math 12']);
});

test('lists a repeated search once, whatever its case', async () => {
  await addRecentSearch({ schoolId: 'a', query: 'math 140' });
  await addRecentSearch({ schoolId: 'a', query: 'MATH 140' });

  expect(listRecentQueries()).toEqual(['MATH 140']);
});

test('drops only the corrupt item of the saved courses', async () => {
  const value = { savedCourses: [{ id: 7 }, createCourse({ id: 'intact' })] };
  await AsyncStorage.setItem('courseLists', JSON.stringify({ version: 1, value }));

  await loadCourseLists();

  expect(listSavedIds()).toEqual(['intact']);
});

test('leaves a course unsaved when the disk is full', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  expect([await saveCourse(createCourse()), listSavedIds()]).toEqual([false, []]);
});

test('updates the figures of a saved course when it is opened', async () => {
  await saveCourse(createCourse({ totalGraded: 20 }));

  await recordOpenedCourse(createCourse({ totalGraded: 45 }));

  expect(useCourseListStore.getState().savedCourses[0].totalGraded).toBe(45);
});

test('retains a saved course over stored results, and those over an opened course', async () => {
  const search = { schoolId: 'a', query: 'math' };
  await saveCourse(createCourse({ id: 'saved' }));
  await addRecentSearch(search);
  const keys = [
    cacheKeys.forCourse('opened'),
    cacheKeys.forSearch(search),
    cacheKeys.forCourse('saved'),
  ];

  expect(keys.map(getRetentionPriority)).toEqual([0, 1, 2]);
});
