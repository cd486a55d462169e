import { buildCompanySummary } from '../../../dev/fixtures/builders';
import {
  buildQueueSections,
  listQueueCounts,
  READY_COUNT_NAMES,
  sumQueueCounts,
  WAITING_COUNT_NAMES,
} from './workQueue';

const TODAY = '2027-01-09';

function listNamesBySection(overridesByName, filter = null) {
  const summaries = Object.keys(overridesByName).map(companyName =>
    buildCompanySummary({ companyName, ...overridesByName[companyName] }),
  );
  const sections = buildQueueSections(summaries, filter, TODAY).filter(
    section => section.summaries.length > 0,
  );
  return Object.fromEntries(
    sections.map(section => [section.name, section.summaries.map(summary => summary.companyName)]),
  );
}

describe('buildQueueSections', () => {
  it.each([
    ['submittedTodoCount', 'ready'],
    ['answeredCount', 'ready'],
    ['unprocessedDocumentCount', 'ready'],
    ['unreadMessageCount', 'ready'],
    ['unreadCommentCount', 'ready'],
    ['clientTodoCount', 'waiting'],
    ['flaggedCount', 'waiting'],
  ])('lists a company with %s under %s', (countName, sectionName) => {
    expect(listNamesBySection({ Kelp: { [countName]: 1 } })).toEqual({ [sectionName]: ['Kelp'] });
  });

  it('lists a company that is both ready and waiting once', () => {
    expect(listNamesBySection({ Kelp: { answeredCount: 1, flaggedCount: 1 } })).toEqual({ ready: ['Kelp'] });
  });

  it('lists a company without counts as caught up', () => {
    expect(listNamesBySection({ Kelp: {} })).toEqual({ caughtUp: ['Kelp'] });
  });

  it('lists an inactive company apart, whatever its counts', () => {
    const sections = listNamesBySection({ Kelp: { companyStatus: 'inactive', answeredCount: 1 } });

    expect(sections).toEqual({ inactive: ['Kelp'] });
  });

  it('puts the company with the most ready items first', () => {
    const sections = listNamesBySection({
      Fern: { answeredCount: 2 },
      Kelp: { answeredCount: 1, unreadMessageCount: 2 },
    });

    expect(sections.ready).toEqual(['Kelp', 'Fern']);
  });

  it('puts overdue companies first among the waiting ones', () => {
    const sections = listNamesBySection({
      Fern: { flaggedCount: 20 },
      Kelp: { clientTodoCount: 1, openDueDates: ['2027-01-08'] },
    });

    expect(sections.waiting).toEqual(['Kelp', 'Fern']);
  });

  it('leaves only the matches of a filter', () => {
    const companies = { Fern: { answeredCount: 1 }, Kelp: { unreadCommentCount: 1 }, Orbit: {} };

    expect(listNamesBySection(companies, 'unread')).toEqual({ ready: ['Kelp'] });
  });
});

describe('listQueueCounts', () => {
  it('does not count a to-do that is due today as overdue', () => {
    const summary = buildCompanySummary({ clientTodoCount: 2, openDueDates: ['2027-01-08', TODAY] });

    expect(listQueueCounts(summary, WAITING_COUNT_NAMES, TODAY)).toEqual([
      { name: 'overdue', count: 1 },
      { name: 'open', count: 2 },
    ]);
  });

  it('omits the open count when every open to-do is overdue', () => {
    const summary = buildCompanySummary({ clientTodoCount: 1, openDueDates: ['2027-01-08'] });

    expect(listQueueCounts(summary, WAITING_COUNT_NAMES, TODAY)).toEqual([{ name: 'overdue', count: 1 }]);
  });
});

describe('sumQueueCounts', () => {
  it('leaves inactive companies out of the total', () => {
    const summaries = [
      buildCompanySummary({ answeredCount: 2, submittedTodoCount: 1 }),
      buildCompanySummary({ answeredCount: 5, companyStatus: 'inactive' }),
    ];

    expect(sumQueueCounts(summaries, READY_COUNT_NAMES, TODAY)).toBe(3);
  });
});
