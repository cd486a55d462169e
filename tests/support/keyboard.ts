import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** The keyboard's frame in a window of 390 × 844 points. */
export const KEYBOARD_FRAME = { screenX: 0, screenY: 544, width: 390, height: 300 };

async function emitKeyboardEvent(eventName: string) {
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_FRAME }));
}

export function showKeyboard() {
  return emitKeyboardEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
}

export function hideKeyboard() {
  return emitKeyboardEvent(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide');
}
