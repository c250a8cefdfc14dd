import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { cursorPaging } from '@/api/paging';
import type { ClosedRangeList, LessonDayList, LessonPage, Problem } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export interface ScheduleFilter {
  groupId?: string;
  teacherId?: string;
}

interface ScheduleQuery extends ScheduleFilter {
  from: string;
  to: string;
}

type LessonPages = UseInfiniteQueryResult<InfiniteData<LessonPage>, Problem>;

export function useSchedule(query: ScheduleQuery): LessonPages {
  return useApi().useInfiniteQuery('get', '/lessons', { params: { query } }, cursorPaging);
}

export function useOverdueLessons(): LessonPages {
  return useApi().useInfiniteQuery('get', '/lessons/overdue', {}, cursorPaging);
}

export function useGroupLessons(groupId: string): LessonPages {
  const params = { path: { id: groupId } };
  return useApi().useInfiniteQuery('get', '/groups/{id}/lessons', { params }, cursorPaging);
}

export function useLessonDays(query: ScheduleQuery): UseQueryResult<LessonDayList, Problem> {
  const enabled = query.from <= query.to;
  return useApi().useQuery('get', '/lessons/days', { params: { query } }, { enabled });
}

export function useClosedRanges(): UseQueryResult<ClosedRangeList, Problem> {
  return useApi().useQuery('get', '/closed-ranges');
}
