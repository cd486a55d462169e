import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, typeText } from './app';
import { pickFile } from './documentSteps';

export async function openTodo(title, scope = screen) {
  await pressTab(/^To-dos/, scope);
  await pressButton(new RegExp(`^${title}`), scope);
}

export async function sendComment(body) {
  await typeText('Add a comment', body);
  await pressButton('Send comment');
}

/** Picks a real PDF from Files, through the control named `buttonName`. */
export async function pickPdf(device, buttonName, fileName) {
  await pressButton(buttonName);
  await pickFile(device, fileName);
  await screen.findByText(fileName);
}
