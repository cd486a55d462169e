import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

it('announces a text once when several mounted screens show it', () => {
  renderHook(() => useAnnouncement('Offline'));
  renderHook(() => useAnnouncement('Offline'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Offline']]);
});

it('announces a text again when it reappears', () => {
  renderHook(() => useAnnouncement('Offline')).unmount();
  renderHook(() => useAnnouncement('Offline'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(2);
});
