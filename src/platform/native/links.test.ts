import { Linking } from 'react-native';
import { links } from './links';

describe('links', () => {
  it('reports a URL that opens while the app runs', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    const [, emitEvent] = Linking.addEventListener.mock.lastCall;

    emitEvent({ url: 'footing://messages' });

    expect(listener).toHaveBeenCalledWith('footing://messages');
  });

  it('rejects when no app can open the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

    await expect(links.openUrl('mailto:accountant@example.com')).rejects.toThrow('Could not open URL');
  });
});
