import type { OutputAction } from '../outputAction';
import { formatTime, SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../time';
import { createWeeklyRule, type EventFields } from './event';

export interface LessonPlan extends OutputAction {
  firstStartSec: number;
  lessonMin: number;
  lessonCount: number;
  defaultBreakMin: number;
  /** The breaks that differ from the default, by the number of the lesson before each. */
  breakMinByLesson: Record<number, number>;
  weekdays: number[];
}

export interface Lesson {
  lessonNumber: number;
  startSec: number;
  endSec: number;
  /** Null after the last lesson. */
  breakMin: number | null;
}

export function listLessons(plan: LessonPlan): Lesson[] {
  const lessons: Lesson[] = [];
  let startSec = plan.firstStartSec;
  for (let lessonNumber = 1; lessonNumber <= plan.lessonCount; lessonNumber += 1) {
    const endSec = startSec + plan.lessonMin * SECONDS_PER_MINUTE;
    const breakMin = plan.breakMinByLesson[lessonNumber] ?? plan.defaultBreakMin;
    lessons.push({
      lessonNumber,
      startSec,
      endSec,
      breakMin: lessonNumber < plan.lessonCount ? breakMin : null,
    });
    startSec = endSec + breakMin * SECONDS_PER_MINUTE;
  }
  return lessons;
}

/** Creates an event at the start and the end of each lesson. Null if they run past midnight. */
export function generateLessonEvents(
  plan: LessonPlan,
  getName: (kind: 'lesson' | 'break', lessonNumber: number) => string,
): EventFields[] | null {
  const lessons = listLessons(plan);
  if (lessons.some(({ endSec }) => endSec >= SECONDS_PER_DAY)) return null;

  const { action, output, durationSec } = plan;
  const createEvent = (name: string, startSec: number): EventFields => ({
    name,
    ...createWeeklyRule(plan.weekdays),
    startTime: formatTime(startSec),
    action,
    output,
    durationSec,
  });
  return lessons.flatMap(({ lessonNumber, startSec, endSec, breakMin }) => {
    const startEvent = createEvent(getName('lesson', lessonNumber), startSec);
    // With no break, the next lesson's event already rings at this one's end.
    return breakMin === 0
      ? [startEvent]
      : [startEvent, createEvent(getName('break', lessonNumber), endSec)];
  });
}
