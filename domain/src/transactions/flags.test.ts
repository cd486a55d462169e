import { buildTransaction, DEFAULT_CLIENT_ID } from '../../../dev/fixtures/builders';
import { buildMutationContext, getChangedRecords } from '../../../dev/fixtures/mutationContext';
import { applyAnswer, applyFlagTransitions, canTransitionFlag } from './flags';

const FLAG_STATES = ['none', 'flagged', 'answered', 'resolved'];
const flagged = buildTransaction({ flagState: 'flagged', flagVersion: 1, flagQuestion: 'What is this for?' });
const answered = {
  ...flagged,
  flagState: 'answered',
  flagVersion: 2,
  flagAnswer: 'Servers',
  hasClientEdit: true,
};

function buildTarget({ id, flagVersion }) {
  return { transactionId: id, flagVersion };
}

function answerFlag(transaction, answer, { hasReceipt = false, flagVersion = transaction.flagVersion } = {}) {
  return applyAnswer(
    transaction,
    { transactionId: transaction.id, flagVersion, answer },
    hasReceipt,
    buildMutationContext('client'),
  );
}

function transitionFlags(
  transactions,
  toState,
  { question = null, targets = transactions.map(buildTarget) } = {},
) {
  return applyFlagTransitions(
    transactions,
    { targets, toState, question },
    buildMutationContext('accountant'),
  );
}

describe('canTransitionFlag', () => {
  it.each([
    ['client', ['flagged>answered']],
    [
      'accountant',
      ['none>flagged', 'flagged>none', 'answered>flagged', 'answered>resolved', 'resolved>flagged'],
    ],
  ])('allows role=%s exactly its transitions', (role, expectedTransitions) => {
    const transitions = FLAG_STATES.flatMap(fromState =>
      FLAG_STATES.filter(toState => canTransitionFlag(fromState, toState, role)).map(
        toState => `${fromState}>${toState}`,
      ),
    );

    expect(transitions).toEqual(expectedTransitions);
  });
});

describe('applyAnswer', () => {
  it('stores the answer and its author', () => {
    const { changes } = answerFlag(flagged, 'Servers');

    expect(getChangedRecords(changes, 'transactions')).toMatchObject([
      { flagState: 'answered', flagVersion: 2, flagAnswer: 'Servers', answeredBy: DEFAULT_CLIENT_ID },
    ]);
  });

  it('records the answer in the history, which outlasts the next question', () => {
    const { changes } = answerFlag(flagged, 'Servers');

    expect(getChangedRecords(changes, 'comments')).toMatchObject([
      { event: { type: 'flagChanged', flagState: 'answered', text: 'Servers' } },
    ]);
  });

  it('refuses a review without an answer, an edit or a receipt', () => {
    expect(() => answerFlag(flagged, '')).toThrow(expect.objectContaining({ code: 'flag-reply-required' }));
  });

  it.each([
    ['an edit', { ...flagged, hasClientEdit: true }, false],
    ['a receipt', flagged, true],
  ])('accepts %s in place of an answer', (_name, transaction, hasReceipt) => {
    const { changes } = answerFlag(transaction, '', { hasReceipt });

    expect(getChangedRecords(changes, 'transactions')).toMatchObject([
      { flagState: 'answered', flagAnswer: null },
    ]);
  });

  it.each(FLAG_STATES)(
    'keeps a stale answer in the history only, when flagState has become %s',
    flagState => {
      const { changes, warning } = answerFlag({ ...flagged, flagState, flagVersion: 3 }, 'Servers', {
        flagVersion: 1,
      });

      expect(getChangedRecords(changes, 'transactions')).toMatchObject([
        { flagState, flagVersion: 3, flagAnswer: null },
      ]);
      expect(getChangedRecords(changes, 'comments')).toMatchObject([
        { event: { type: 'answerSuperseded', text: 'Servers' } },
      ]);
      expect(warning.code).toBe('flag-answer-superseded');
    },
  );
});

describe('applyFlagTransitions', () => {
  it('clears the earlier reply when it flags again', () => {
    const { changes } = transitionFlags([answered], 'flagged', { question: 'Which project?' });

    expect(getChangedRecords(changes, 'transactions')).toMatchObject([
      {
        flagState: 'flagged',
        flagVersion: 3,
        flagQuestion: 'Which project?',
        flagAnswer: null,
        hasClientEdit: false,
      },
    ]);
  });

  it('records the question in the history, which outlasts the next one', () => {
    const { changes } = transitionFlags([answered], 'flagged', { question: 'Which project?' });

    expect(getChangedRecords(changes, 'comments')).toMatchObject([
      { event: { type: 'flagChanged', flagState: 'flagged', text: 'Which project?' } },
    ]);
  });

  it('keeps the question and the answer when it resolves', () => {
    const { changes } = transitionFlags([answered], 'resolved');

    expect(getChangedRecords(changes, 'transactions')).toMatchObject([
      { flagState: 'resolved', flagQuestion: 'What is this for?', flagAnswer: 'Servers' },
    ]);
  });

  it('refuses to resolve an unanswered flag', () => {
    expect(() => transitionFlags([flagged], 'resolved')).toThrow(
      expect.objectContaining({ code: 'flag-transition-not-allowed' }),
    );
  });

  it('refuses to withdraw a flag that was answered since', () => {
    expect(() => transitionFlags([answered], 'none', { targets: [buildTarget(flagged)] })).toThrow(
      expect.objectContaining({ code: 'flag-stale' }),
    );
  });

  it('changes nothing when a colleague has resolved the flag first', () => {
    const resolved = { ...answered, flagState: 'resolved', flagVersion: 3 };

    expect(transitionFlags([resolved], 'resolved', { targets: [buildTarget(answered)] })).toEqual({
      changes: [],
      warning: null,
    });
  });

  it('applies the current targets and counts the stale and deleted ones', () => {
    const [current, deleted] = [buildTransaction(), buildTransaction()];
    const targets = [current, deleted, { ...flagged, flagVersion: 0 }].map(buildTarget);

    const { changes, warning } = transitionFlags([current, flagged], 'flagged', {
      question: 'Why?',
      targets,
    });

    expect(getChangedRecords(changes, 'transactions').map(record => record.id)).toEqual([current.id]);
    expect(warning).toEqual({ code: 'flags-skipped', params: { count: 2 } });
  });
});
