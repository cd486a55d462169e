import { findTransitionPath, isOverdue } from './todoStatus';

describe('findTransitionPath', () => {
  it.each([
    ['client', 'requested', 'submitted', ['submitted']],
    ['client', 'in_progress', 'submitted', ['submitted']],
    ['accountant', 'requested', 'in_progress', ['in_progress']],
    ['accountant', 'requested', 'completed', ['in_progress', 'in_review', 'completed']],
    ['accountant', 'in_progress', 'completed', ['in_review', 'completed']],
    ['accountant', 'submitted', 'completed', ['in_review', 'completed']],
    ['accountant', 'submitted', 'requested', ['in_review', 'requested']],
    ['accountant', 'completed', 'requested', ['requested']],
  ])('takes a %s from %s to %s', (role, fromStatus, toStatus, expectedPath) => {
    expect(findTransitionPath(fromStatus, toStatus, role)).toEqual(expectedPath);
  });

  it.each([
    ['client', 'requested', 'completed'],
    ['client', 'submitted', 'completed'],
    ['client', 'in_review', 'completed'],
    ['client', 'completed', 'requested'],
    ['client', 'requested', 'in_progress'],
    ['accountant', 'requested', 'submitted'],
    ['accountant', 'completed', 'in_review'],
    ['accountant', 'in_review', 'in_progress'],
    ['accountant', 'requested', 'requested'],
  ])('has no path for a %s from %s to %s', (role, fromStatus, toStatus) => {
    expect(findTransitionPath(fromStatus, toStatus, role)).toBeNull();
  });
});

describe('isOverdue', () => {
  it.each([
    ['2027-01-08', 'submitted', true],
    ['2027-01-09', 'requested', false],
    ['2027-01-08', 'completed', false],
    [null, 'requested', false],
  ])('on 2027-01-09, with dueDate=%s and status=%s, is %s', (dueDate, status, expected) => {
    expect(isOverdue({ dueDate, status }, '2027-01-09')).toBe(expected);
  });
});
