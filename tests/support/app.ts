export { createTestDevice } from './createTestDevice';
export { pressButton, pressByRole, pressTab, pressText, typeText } from './interactions';
export { closeApp, getScreen, launchAs, renderApp, restartApp, waitForHome } from './renderApp';
export type { TestDevice } from './TestDevice';
