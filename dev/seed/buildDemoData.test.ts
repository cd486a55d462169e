import { buildDemoData, cloneDemoData } from './buildDemoData';

describe('buildDemoData', () => {
  it('uses new company and user ids on each call', async () => {
    const [first, second] = [await buildDemoData(), await buildDemoData()];

    expect(second.northwind.company.id).not.toBe(first.northwind.company.id);
    expect(second.users.client.id).not.toBe(first.users.client.id);
  });

  it('gives Northwind Labs a to-do in every status', async () => {
    const { northwind } = await buildDemoData();

    expect(new Set(northwind.todos.map(todo => todo.status))).toEqual(
      new Set(['requested', 'in_progress', 'submitted', 'in_review', 'completed']),
    );
  });

  it('gives Northwind Labs a transaction in every flag state', async () => {
    const { northwind } = await buildDemoData();

    expect(new Set(northwind.transactions.map(transaction => transaction.flagState))).toEqual(
      new Set(['none', 'flagged', 'answered', 'resolved']),
    );
  });
});

describe('cloneDemoData', () => {
  it('leaves the original unchanged when the copy gains a record', async () => {
    const demo = await buildDemoData();

    cloneDemoData(demo).emptyCompany.addTodo({ title: 'Only in the copy' });

    expect(demo.emptyCompany.todos).toEqual([]);
  });
});
