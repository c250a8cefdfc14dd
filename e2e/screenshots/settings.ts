import { defineScreenshots, pressButton } from '../support/screenshots';

defineScreenshots('settings', [
  { name: 'admin', as: 'admin', path: '/admin/settings', height: 1200 },
  { name: 'teacher', as: 'teacher', path: '/teacher/settings' },
  {
    name: 'parent-permission-denied',
    as: 'parent',
    path: '/portal/settings',
    pushPermission: 'denied',
  },
  {
    name: 'offline',
    as: 'student',
    path: '/portal/settings',
    steps: ({ app }) => app.setOffline(true),
  },
  { name: 'sign-out', as: 'parent', path: '/portal/settings', steps: pressButton('Sign out') },
  {
    name: 'delete-account',
    as: 'teacher',
    path: '/teacher/settings',
    steps: pressButton('Delete account'),
  },
  { name: 'course-details', as: 'admin', path: '/admin/course' },
  {
    name: 'delete-course',
    as: 'admin',
    path: '/admin/course',
    steps: pressButton('Delete course'),
  },
  { name: 'inbox', as: 'parent', path: '/inbox', arrange: ({ server }) => server.runJobs() },
  { name: 'inbox-empty', as: (server) => server.createCourse(), path: '/inbox' },
  {
    name: 'notification-banner',
    as: 'teacher',
    path: '/teacher/today',
    steps: ({ page }) =>
      page.evaluate(() =>
        globalThis.classtallyPushGateway.deliverMessage({
          title: 'IELTS Express starts at 10:00',
          body: 'Tuesday, 16 March · Northside School',
        }),
      ),
  },
]);
