import { defineScreenshots, pressButton, type ScreenshotContext } from '../support/screenshots';

const roster = `Autumn students
No,Pupil,Mobile,Guardian mobile,Class,Discount %,Owes
1,Gülşən Əliyeva,0550000101,0550000201,IELTS Morning,15,62.75
2,Robin Ward,0550000102,,Algebra 9,0,"1,200.00"
3,Noor Haddad,,0550000203,algebra 9,0,-35
4,Adam Novak,,,IELTS Morning,0,0
5,,0550000104,,Algebra 9,0,0
6,Ira Levin,0550000106,,Ceramics,120,twelve
,Total,,,,,"1,227.75"
`;

type Steps = (context: ScreenshotContext) => Promise<void>;

function chooseFile(buffer: Buffer, ...buttonNames: string[]): Steps {
  return async (context) => {
    await context.app.pickFile({ name: 'Students.csv', mimeType: 'text/csv', buffer }, () =>
      context.page.getByRole('button', { name: 'Choose a file' }).click(),
    );
    await pressButton(...buttonNames)(context);
  };
}

const content = Buffer.from(roster);
const screen = { as: 'admin', path: '/admin/import' } as const;

defineScreenshots('import', [
  { ...screen, name: 'file' },
  { ...screen, name: 'unreadable', steps: chooseFile(Buffer.from([0xc0, 0xed, 0xed, 0xe0])) },
  { ...screen, name: 'columns', steps: chooseFile(content) },
  { ...screen, name: 'groups', steps: chooseFile(content, 'Continue') },
  { ...screen, name: 'errors', steps: chooseFile(content, 'Continue', 'Continue') },
  {
    ...screen,
    name: 'duplicates',
    steps: chooseFile(content, 'Continue', 'Continue', 'Duplicates'),
  },
  { ...screen, name: 'students', steps: chooseFile(content, 'Continue', 'Continue', 'New 3') },
  {
    ...screen,
    name: 'result',
    steps: async (context) => {
      await chooseFile(content, 'Continue', 'Continue')(context);
      await context.page.getByRole('radio', { name: 'Yes, March' }).click();
      await pressButton('Import 3 students', 'Skip and import')(context);
    },
  },
]);
