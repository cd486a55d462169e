import { buildCategory, buildDimension, buildTransaction } from '../../../dev/fixtures/builders';
import { findSimilarFlags, getFlagReply, getReplyEdits, suggestClassification } from './suggestions';

const software = buildCategory({ name: 'Software' });
const travel = buildCategory({ name: 'Travel' });
const archivedCategory = buildCategory({ archived: true });
const engineering = buildDimension({ name: 'Engineering' });
const classifications = { categories: [software, travel, archivedCategory], dimensions: [engineering] };

function buildCharge(overrides = {}) {
  return buildTransaction({ payee: 'Cloud hosting', ...overrides });
}

function buildFlaggedCharge(overrides = {}) {
  return buildCharge({ flagState: 'flagged', flagQuestion: 'What is this for?', ...overrides });
}

describe('suggestClassification', () => {
  it('returns the most used pair of the payee with its count, ignoring case', () => {
    const transactions = [
      buildCharge({ categoryId: travel.id }),
      buildCharge({ categoryId: software.id, dimensionId: engineering.id }),
      buildCharge({ categoryId: software.id, dimensionId: engineering.id, payee: 'CLOUD HOSTING' }),
    ];

    expect(suggestClassification(buildCharge(), transactions, classifications)).toEqual({
      category: software,
      dimension: engineering,
      useCount: 2,
    });
  });

  it.each([
    ['another payee', buildTransaction({ categoryId: software.id })],
    ['an archived category', buildCharge({ categoryId: archivedCategory.id })],
  ])('does not learn from %s', (_name, other) => {
    expect(suggestClassification(buildCharge(), [other], classifications)).toBeNull();
  });

  it('does not learn from the transaction itself', () => {
    const transaction = buildCharge({ categoryId: software.id });

    expect(suggestClassification(transaction, [transaction], classifications)).toBeNull();
  });
});

describe('getFlagReply', () => {
  it('holds only the fields that the user edited', () => {
    const transaction = buildFlaggedCharge({
      description: 'March',
      categoryId: software.id,
      fieldVersions: {
        description: { editedAt: 1, userId: 'accountant-1' },
        categoryId: { editedAt: 1, userId: 'client-1' },
      },
    });

    expect(getFlagReply(transaction, 'Servers', 'client-1')).toEqual({
      answer: 'Servers',
      fields: { categoryId: software.id },
    });
  });
});

describe('getReplyEdits', () => {
  it('does not overwrite a description', () => {
    const reply = { answer: '', fields: { description: 'March', categoryId: software.id } };

    expect(getReplyEdits(buildCharge({ description: 'April' }), reply)).toEqual({ categoryId: software.id });
  });
});

describe('findSimilarFlags', () => {
  it('returns only the open flags of the same payee with the same question', () => {
    const [transaction, similar] = [buildFlaggedCharge(), buildFlaggedCharge()];
    const transactions = [
      transaction,
      similar,
      buildFlaggedCharge({ payee: 'Skyline Air' }),
      buildFlaggedCharge({ flagQuestion: 'Do you have the invoice?' }),
      buildFlaggedCharge({ flagState: 'answered' }),
    ];

    expect(findSimilarFlags(transaction, { answer: 'Servers', fields: {} }, transactions)).toEqual([similar]);
  });

  it('returns none when a receipt was the whole reply', () => {
    expect(
      findSimilarFlags(buildFlaggedCharge(), { answer: '', fields: {} }, [buildFlaggedCharge()]),
    ).toEqual([]);
  });
});
