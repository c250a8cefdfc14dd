import { act, screen, waitFor } from '@testing-library/react-native';

import type { ReportPreview, ReportValue } from '@/api/schema';
import { ReportsScreen } from '@/components/reports/ReportsScreen';

import { InMemoryServer, renderScreen } from '../support';
import { pressButton } from '../support/actions';

const amount: ReportValue = { kind: 'amount', number: 9000, tone: 'neutral' };
const preview: ReportPreview = {
  scope: ['March 2027', 'All groups'],
  figures: [{ label: 'Received, less refunds', value: amount }],
  chart: { title: 'Received by day', isRanking: false, bars: [] },
  sections: [
    {
      title: 'Payments',
      rowCount: 3,
      rows: [{ title: 'Adam Novak', details: ['Cash'], result: amount, isVoided: false }],
      total: amount,
    },
  ],
};

function createFileResponse(): Response {
  return new Response('%PDF', {
    headers: {
      'Content-Type': 'application/pdf',
      'Content-Disposition': "attachment; filename*=UTF-8''Payments%20-%20%C5%9E%C9%99ms.pdf",
    },
  });
}

function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.respond('get', '/reports/{type}/preview', preview);
  server.handle('post', '/reports/{type}', createFileResponse);
  return server;
}

test('the preview says how many more rows the file has', async () => {
  await renderScreen(<ReportsScreen link={{}} />, { server: createServer(), role: 'admin' });

  expect(await screen.findByText('2 more rows in the file')).toBeOnTheScreen();
});

test('an empty period says so', async () => {
  const server = createServer();
  server.respond('get', '/reports/{type}/preview', { ...preview, sections: [] });

  await renderScreen(<ReportsScreen link={{}} />, { server, role: 'admin' });

  expect(await screen.findByText('No payments in this period')).toBeOnTheScreen();
});

test('a link chooses the type and the month of the export', async () => {
  const server = createServer();
  const link = { type: 'salaries', month: '2027-02' };
  await renderScreen(<ReportsScreen link={link} />, { server, role: 'admin' });

  await pressButton('Export as Excel');

  await waitFor(() =>
    expect(server.getRequests('post', '/reports/{type}')).toMatchObject([
      {
        pathParams: { type: 'salaries' },
        body: { format: 'xlsx', from: '2027-02-01', to: '2027-02-28' },
      },
    ]),
  );
});

test('the debts report starts with all months', async () => {
  const link = { type: 'debts' };
  await renderScreen(<ReportsScreen link={link} />, { server: createServer(), role: 'admin' });

  expect(await screen.findByRole('button', { name: 'Period: All months' })).toBeOnTheScreen();
});

test("a teacher's link to a money report opens attendance", async () => {
  const server = createServer();

  await renderScreen(<ReportsScreen link={{ type: 'payments' }} />, { server, role: 'teacher' });

  await screen.findByText('Adam Novak');
  expect(server.getRequests('get', '/reports/{type}/preview')).toMatchObject([
    { pathParams: { type: 'attendance' } },
  ]);
});

test("the shared file has the server's name and bytes", async () => {
  const server = createServer();
  const { services } = await renderScreen(<ReportsScreen link={{}} />, { server, role: 'admin' });

  await pressButton('Export as PDF');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Payments - Şəms.pdf',
      mimeType: 'application/pdf',
      bytes: Uint8Array.from([0x25, 0x50, 0x44, 0x46]),
    }),
  );
});

test('a file that arrives after Cancel is not shared', async () => {
  const server = createServer();
  let sendResponse: (response: Response) => void = () => undefined;
  server.handle(
    'post',
    '/reports/{type}',
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  const { services } = await renderScreen(<ReportsScreen link={{}} />, { server, role: 'admin' });
  await pressButton('Export as PDF');
  await waitFor(() => expect(server.getRequests('post', '/reports/{type}')).toHaveLength(1));

  await pressButton('Cancel');
  await act(async () => {
    sendResponse(createFileResponse());
    await jest.advanceTimersByTimeAsync(1000);
  });

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a report past the limit shows how to narrow it', async () => {
  const server = createServer();
  const title = 'Choose a shorter period or one group.';
  server.fail('post', '/reports/{type}', { status: 422, code: 'report_too_large', title });
  await renderScreen(<ReportsScreen link={{}} />, { server, role: 'admin' });

  await pressButton('Export as PDF');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
