import type { Actor, DevServer } from '../support/DevServer';
import { defineScreenshots, pressButton } from '../support/screenshots';

function signInNewAccount(server: DevServer): Promise<Actor> {
  return server.signInWithGoogle('sam@example.com', 'Sam Carter');
}

defineScreenshots('accounts', [
  { name: 'welcome', path: '/' },
  { name: 'test-logins', path: '/', steps: pressButton('Continue with Google') },
  {
    name: 'welcome-unreachable',
    path: '/',
    arrange: ({ page }) => page.route('**/auth/google', (route) => route.abort()),
    steps: pressButton('Continue with Google', 'Sam Carter'),
  },
  { name: 'courses-empty', as: signInNewAccount, path: '/courses' },
  {
    name: 'courses',
    as: async (server) => {
      await server.createCourse({
        name: 'International Centre for Languages and Exam Preparation',
      });
      return server.createCourse({ name: 'Riverside Academy' });
    },
    path: '/admin/settings',
    steps: pressButton('Switch course'),
  },
  { name: 'create-course', as: signInNewAccount, path: '/courses/new' },
  {
    name: 'create-course-time-zone',
    as: signInNewAccount,
    path: '/courses/new',
    steps: pressButton('Time zone'),
  },
  { name: 'not-found', as: (server) => server.createCourse(), path: '/unknown' },
]);
