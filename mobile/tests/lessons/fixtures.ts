import type { LessonAgenda, LessonDetail, LessonSummary, LessonTopic } from '@/api/schema';

import { createTestMembership, createTestUuid, InMemoryServer, TEST_TODAY } from '../support';

const { membershipId, displayName } = createTestMembership('teacher');
const teacher = { id: membershipId, name: displayName };
const group = { id: createTestUuid(1), name: 'IELTS Express' };

export const LESSON_ID = createTestUuid(2);
export const ADAM_ID = createTestUuid(11);

const topics: LessonTopic[] = [
  { id: createTestUuid(21), title: 'Writing task 1', isCovered: true },
  { id: createTestUuid(22), title: 'Writing task 2', isCovered: false },
];

/** By default today at 10:00, which is 20 minutes after the test clock. */
export function createLesson(
  summary: Partial<LessonSummary> = {},
  detail: Partial<LessonDetail> = {},
): LessonDetail {
  const { date = TEST_TODAY, startTime = '10:00' } = summary;
  const scheduledStart = `${date}T${startTime}:00Z`;
  return {
    summary: {
      id: LESSON_ID,
      group,
      teacher,
      date,
      startTime,
      durationMinutes: 90,
      scheduledStart,
      state: 'scheduled',
      isExtra: false,
      hasSubstitute: false,
      markedCount: 0,
      attendedCount: 0,
      ...summary,
    },
    startOpensAt: new Date(Date.parse(scheduledStart) - 30 * 60_000).toISOString(),
    startClosesAt: `${date}T23:59:59.999Z`,
    notes: '',
    roster: [
      { id: ADAM_ID, name: 'Adam Novak' },
      { id: createTestUuid(12), name: 'Caleb Stone' },
      { id: createTestUuid(13), name: 'Dana Weiss' },
    ],
    groupTeachers: [teacher],
    ...detail,
  };
}

export function createStartedLesson(): LessonDetail {
  return createLesson({ state: 'inProgress' }, { startedAt: `${TEST_TODAY}T09:35:00Z` });
}

/** Returns a server that lists `lessons` and accepts every change without storing it. */
export function createLessonServer(lessons: LessonDetail[] = []): InMemoryServer {
  const server = new InMemoryServer();
  const agenda: LessonAgenda = {
    firstDate: '2027-03-15',
    lastDate: '2027-03-23',
    lessons,
    topicsByGroupId: { [group.id]: topics },
  };
  server.respond('get', '/teaching/agenda', agenda);
  if (lessons[0]) server.respond('get', '/lessons/{id}', { lesson: lessons[0], topics });
  server.respond('post', '/lessons/{id}/start', undefined);
  server.respond('post', '/lessons/{id}/finish', undefined);
  server.handle('post', '/attendance/sync', ({ body }) => ({
    items: body.items.map(({ id }) => ({ id, outcome: 'applied' as const })),
  }));
  return server;
}
