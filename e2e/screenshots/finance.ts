import { createBillingCourse } from '../support/billingCourse';
import type { Actor, DevServer } from '../support/DevServer';
import { createStudent, findStudentId, recordPayment } from '../support/records';
import { defineScreenshots, pressButton, type Screenshot } from '../support/screenshots';

async function getPaymentFormPath(admin: Actor): Promise<string> {
  return `/admin/payments/new?studentId=${await findStudentId(admin, 'Adam Novak')}`;
}

/** Takes $120 from the student of `createBillingCourse`. */
async function recordOverpayment(admin: Actor): Promise<{ id: string; studentId: string }> {
  return recordPayment(admin, await findStudentId(admin, 'Adam Novak'), 12000);
}

const receipt = {
  as: async (server) => (await createBillingCourse(server)).admin,
  path: async (admin) => `/admin/payments/${(await recordOverpayment(admin)).id}`,
} satisfies Partial<Screenshot>;

async function createCourseWithLongValues(server: DevServer): Promise<Actor> {
  const { admin, groupId } = await createBillingCourse(server);
  const fullName = 'Maximiliana Konstantinopoulou-Featherstonehaugh de la Fuente';
  const studentId = await createStudent(admin, fullName);
  await admin.client.POST('/charges', {
    body: { studentId, groupId, description: 'Summer school abroad', amountMinor: 2_500_000_000 },
  });
  await recordPayment(admin, studentId, 1_250_000_000, { method: 'transfer' });
  return admin;
}

const newCourse = (server: DevServer): Promise<Actor> => server.createCourse();
const cashierPath = '/admin/finance?section=cashier';
const debtsPath = '/admin/finance?section=debts';

defineScreenshots('finance', [
  { name: 'dashboard', as: 'admin', path: '/admin/home' },
  { name: 'dashboard-whole', as: 'admin', path: '/admin/home', height: 1300 },
  { name: 'dashboard-new-course', as: newCourse, path: '/admin/home' },
  {
    name: 'dashboard-loading',
    as: 'admin',
    path: '/admin/home',
    isLoading: true,
    arrange: ({ page, server }) => page.route(`${server.url}/dashboard`, () => {}),
  },
  { name: 'cashier-day', as: 'admin', path: cashierPath },
  { name: 'cashier-month', as: 'admin', path: `${cashierPath}&period=month` },
  { name: 'cashier-empty', as: newCourse, path: cashierPath },
  {
    name: 'cashier-offline',
    as: 'admin',
    path: cashierPath,
    steps: ({ app }) => app.setOffline(true),
  },
  { name: 'debts', as: 'admin', path: debtsPath, height: 1200 },
  { name: 'debts-reminder', as: 'admin', path: debtsPath, steps: pressButton(/^Remind/) },
  { name: 'debts-empty', as: newCourse, path: debtsPath },
  {
    name: 'debts-error',
    as: 'admin',
    path: debtsPath,
    arrange: ({ page, server }) => page.route(`${server.url}/debts*`, (route) => route.abort()),
  },
  { name: 'payment-student', as: 'admin', path: '/admin/payments/new' },
  { name: 'payment', as: 'admin', path: getPaymentFormPath },
  {
    name: 'payment-split-error',
    as: 'admin',
    path: getPaymentFormPath,
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await page.getByRole('textbox', { name: 'Split for Nora Hale' }).fill('50');
    },
  },
  { name: 'charts', as: 'admin', path: '/admin/insights', height: 1300 },
  { name: 'activity', as: 'admin', path: '/admin/activity' },
  {
    name: 'payment-saved',
    as: receipt.as,
    path: getPaymentFormPath,
    steps: pressButton(/^Save payment/),
  },
  { name: 'receipt-menu', ...receipt, steps: pressButton('Correct payment') },
  { name: 'receipt-void', ...receipt, steps: pressButton('Correct payment', /^Void This/) },
  {
    name: 'receipt-voided',
    ...receipt,
    steps: async (context) => {
      await pressButton('Correct payment', /^Void This/)(context);
      await context.page
        .getByRole('textbox', { name: 'Reason' })
        .fill('Entered for the wrong student');
      await pressButton('Void payment')(context);
    },
  },
  {
    name: 'split-editor',
    ...receipt,
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await page.getByRole('textbox', { name: 'Split for Nora Hale' }).fill('60');
      await page.getByRole('textbox', { name: 'Split for Omar Reyes' }).fill('60');
    },
  },
  {
    name: 'refund-form',
    ...receipt,
    steps: async (context) => {
      await pressButton('Correct payment', /^Refund/, /^Refund from/)(context);
      await context.page.getByRole('radio', { name: /March/ }).click();
    },
  },
  {
    name: 'refund',
    ...receipt,
    steps: pressButton('Correct payment', /^Refund/, /^Save refund of/),
  },
  { name: 'long-dashboard', as: createCourseWithLongValues, path: '/admin/home' },
  { name: 'long-cashier', as: createCourseWithLongValues, path: cashierPath },
  { name: 'long-debts', as: createCourseWithLongValues, path: debtsPath },
  {
    name: 'long-payment',
    as: createCourseWithLongValues,
    path: debtsPath,
    steps: pressButton(/Summer school/),
  },
]);
