import { Platform } from 'react-native';
import { haptics } from './haptics';

const mockPlayFeedback = jest.fn(async () => {});

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Confirm: 'confirm', Reject: 'reject', Clock_Tick: 'clock-tick' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: type => mockPlayFeedback(type),
  performAndroidHapticsAsync: type => mockPlayFeedback(type),
  selectionAsync: () => mockPlayFeedback('selection'),
}));

describe('haptics', () => {
  it.each([
    ['playSuccess', { ios: 'success', android: 'confirm' }],
    ['playError', { ios: 'error', android: 'reject' }],
    ['playSelection', { ios: 'selection', android: 'clock-tick' }],
  ])("%s plays the platform's own feedback", (methodName, expectedTypes) => {
    haptics[methodName]();

    expect(mockPlayFeedback).toHaveBeenLastCalledWith(Platform.select(expectedTypes));
  });
});
