import type { ErrorCode } from '@footing/domain/contracts';
import { renderHook } from '@testing-library/react-native';
import { ComponentProviders } from '../../tests/support/ComponentProviders';
import { useErrorMessage } from './useErrorMessage';

function getMessage(code: string, params = {}) {
  const { result } = renderHook(useErrorMessage, { wrapper: ComponentProviders });
  return result.current({ code: code as ErrorCode, params });
}

describe('useErrorMessage', () => {
  it('names the kind of record that was not found', () => {
    expect(getMessage('record-not-found', { context: 'todos' })).toBe('This to-do was deleted.');
  });

  it('uses the base message for an unknown context', () => {
    expect(getMessage('record-not-found', { context: 'invoices' })).toBe('This item no longer exists.');
  });

  it('uses the generic message for an unknown code', () => {
    expect(getMessage('code-from-a-newer-server')).toBe('Something went wrong. Try again.');
  });
});
