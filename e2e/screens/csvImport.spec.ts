import { formatCalendarCsv } from '../../src/domain/csv/formatCalendarCsv';
import { buildEvents } from '../../test/support/builders';
import { test } from '../support/fixtures';

const PERIODS_CSV = `Bell schedule 2027

Period,Start,End,Room
Period 1,8:00 AM,8:41 AM,12
Period 2,8:45 AM,9:26 AM,14
Lunch,12:30 PM,1:10 PM,Hall`;

const AMBIGUOUS_CSV = `name,date,start,duration
Open day,03/04/2027,9:00,1:30
Concert,05/06/2027,2:15,5`;

const INVALID_CSV = `Nazwa;Dni;Godzina
Apel główny;pn;7:45
Lekcja 1;pn-pt;8:00
Lekcja 2;pn-pt;8:75
Obiad;zawsze;12:30
Koniec;pn-pt;
Basen;1;3;16:00`;

const REFUSED_FILES = {
  tooLarge: 'x'.repeat(1024 * 1024 + 1),
  workbook: [0x50, 0x4b, 0x03, 0x04],
  notUtf8: [0x8c, 0x72, 0x6f, 0x64, 0x61],
  noRows: 'name,start',
  noTimes: 'Shopping list',
  invalidQuotes: 'name,start\n"Bell,8:00',
  tooManyRows: formatCalendarCsv(buildEvents(1001)),
};

test.beforeEach(async ({ app, t }) => {
  await app.openApp();
  await app.pressButton(t('drafts.title'));
  await app.chooseMenuAction(t('drafts.create.title'), t('drafts.create.import'));
});

test('import of a list of periods', async ({ app, t }) => {
  await app.captureScreen('import-start', t('csvImport.intro.title'));
  await app.pickFile(t('csvImport.chooseFile'), 'Bell schedule.csv', PERIODS_CSV);
  await app.captureScreen('import-events', 'Period 1');
  await app.scrollToText('Bell schedule 2027');
  await app.captureScreen('import-skipped-rows', 'Bell schedule 2027');

  await app.pressControl('radio', t('csvImport.views.columns'));
  await app.captureScreen('import-columns', t('csvImport.columnsTitle'));
  await app.chooseOption(t('csvImport.fields.start'), t('csvImport.noColumn'));
  await app.captureScreen('import-no-start', t('csvImport.startRequired'));
  await app.chooseOption(t('csvImport.fields.start'), 'Start · 8:00 AM');
  await app.scrollToText('OUT1');
  await app.captureScreen('import-defaults', t('csvImport.defaultsTitle'));

  await app.pressButton(t('csvImport.create'));
  await app.captureScreen('import-done', t('csvImport.imported', { count: 6 }));
});

test('import questions, errors and a long preview', async ({ app, t }) => {
  await app.pickFile(t('csvImport.chooseFile'), 'Events.csv', AMBIGUOUS_CSV);
  await app.captureScreen('import-questions', t('csvImport.questions.required'));
  await app.pressControl('radio', '1 min 30 s');
  await app.captureScreen('import-answer', '1 min 30 s');

  await app.pickFile(
    t('csvImport.chooseAnotherFile'),
    'Plan_dzwonków_szkoła_podstawowa_2026-2027.csv',
    INVALID_CSV,
  );
  await app.captureScreen('import-errors', t('csvImport.errorCount', { count: 4 }));
  await app.scrollToText(t('events.names.fixAll'));
  await app.captureScreen('import-names', t('fields.fix.name'));
  await app.pressButton(t('csvImport.create'));
  await app.captureScreen('import-partial', t('csvImport.partial.message'));
  await app.pressButton(t('common.cancel'));

  await app.pickFile(
    t('csvImport.chooseAnotherFile'),
    'Year.csv',
    formatCalendarCsv(buildEvents(1000)),
  );
  await app.captureScreen('import-long', 'Bell 1');
  await app.pickFile(
    t('csvImport.chooseAnotherFile'),
    'Year.csv',
    `Start,End\n${'8:00,8:45\n'.repeat(501)}`,
  );
  await app.captureScreen('import-over-limit', t('csvImport.tooManyEvents', { limit: 1000 }));
});

test('refused files', async ({ app, t }) => {
  let buttonName = t('csvImport.chooseFile');
  for (const [kind, content] of Object.entries(REFUSED_FILES)) {
    await app.pickFile(buttonName, 'Timetable.csv', content);
    await app.captureScreen(`import-refused-${kind}`, t(`csvImport.failures.${kind}.title`));
    buttonName = t('csvImport.chooseAnotherFile');
  }
});

test('a file that is slow to read and then fails', async ({ app, page, t }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () =>
      new Promise((_resolve, reject) => {
        window.rejectRead = reject;
      });
  });
  await app.pickFile(t('csvImport.chooseFile'), 'Timetable.csv', PERIODS_CSV);
  await app.captureScreen('import-reading', 'Timetable.csv');
  await page.evaluate(() => window.rejectRead(new Error('NotReadableError')));
  await app.captureScreen('import-refused-unreadable', t('csvImport.failures.unreadable.title'));
});
