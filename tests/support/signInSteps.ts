import { screen } from '@testing-library/react-native';
import { createTestDevice } from './createTestDevice';
import { pressButton, typeText } from './interactions';
import { readSignInCode } from './mail';
import { renderApp } from './renderApp';
import type { TestDevice } from './TestDevice';

export async function launchSignedOut(): Promise<TestDevice> {
  const device = await createTestDevice();
  await renderApp(device);
  return device;
}

export async function submitEmail(email: string): Promise<void> {
  await typeText('Work e-mail', email);
  await pressButton('Send code');
}

/** Submits the Sign-in form, and resolves the e-mailed code once code entry shows. */
export async function requestSignInCode(email: string): Promise<string> {
  await submitEmail(email);
  await screen.findByText('Check your e-mail');
  return readSignInCode(email);
}

export async function signInWithEmailedCode(email: string): Promise<void> {
  await typeText('Sign-in code', await requestSignInCode(email));
}
