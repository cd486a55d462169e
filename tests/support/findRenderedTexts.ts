import { Text } from 'react-native';

/** Returns those of `watchedTexts` whose Text element renders while `applyChange` runs. */
export async function findRenderedTexts(watchedTexts: string[], applyChange: () => Promise<unknown>) {
  // React Native's Jest preset replaces Text with a class component.
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  try {
    await applyChange();
    const renderedTexts = renderSpy.mock.contexts.flatMap(instance => instance.props.children);
    return watchedTexts.filter(text => renderedTexts.includes(text));
  } finally {
    renderSpy.mockRestore();
  }
}
