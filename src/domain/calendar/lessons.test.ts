import { generateLessonEvents } from './lessons';

const PLAN = {
  firstStartSec: 8 * 3600,
  lessonMin: 45,
  lessonCount: 2,
  defaultBreakMin: 10,
  breakMinByLesson: {},
  weekdays: [1, 2, 3, 4, 5],
  action: 'ring',
  output: 'OUT1',
  durationSec: 5,
};

function listStarts(changes) {
  const events = generateLessonEvents(
    { ...PLAN, ...changes },
    (kind, lessonNumber) => `${kind} ${lessonNumber}`,
  );
  return events?.map(({ name, startTime }) => `${startTime} ${name}`);
}

it('rings at the start and the end of each lesson', () => {
  expect(listStarts({})).toEqual([
    '08:00:00 lesson 1',
    '08:45:00 break 1',
    '08:55:00 lesson 2',
    '09:40:00 break 2',
  ]);
});

it('delays the lessons after a longer break', () => {
  expect(listStarts({ breakMinByLesson: { 1: 25 } })).toContain('09:10:00 lesson 2');
});

it('rings once between lessons with no break', () => {
  expect(listStarts({ defaultBreakMin: 0 })).toEqual([
    '08:00:00 lesson 1',
    '08:45:00 lesson 2',
    '09:30:00 break 2',
  ]);
});

it('generates nothing for a plan that runs past midnight', () => {
  expect(listStarts({ firstStartSec: 23 * 3600 })).toBeUndefined();
});
