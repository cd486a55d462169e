import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const lifecycle = { subscribe: jest.fn() };
const listener = jest.fn();
const emitNetworkState = state => addEventListener.mock.lastCall[0](state);

afterEach(() => jest.clearAllMocks());

describe('createConnectivity', () => {
  it('is disconnected when the system reports no network', () => {
    const connectivity = createConnectivity(lifecycle);

    emitNetworkState({ type: 'none', isConnected: false });

    expect(connectivity.isConnected()).toBe(false);
  });

  it('treats an unknown network as connected', () => {
    const connectivity = createConnectivity(lifecycle);

    emitNetworkState({ type: 'unknown', isConnected: null });

    expect(connectivity.isConnected()).toBe(true);
  });

  it('notifies a listener only of changes', () => {
    createConnectivity(lifecycle).subscribe(listener);

    emitNetworkState({ type: 'none', isConnected: false });
    emitNetworkState({ type: 'cellular', isConnected: true });
    emitNetworkState({ type: 'cellular', isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('notifies a listener of a move from Wi-Fi to cellular', () => {
    createConnectivity(lifecycle).subscribe(listener);

    emitNetworkState({ type: 'wifi', isConnected: true });
    emitNetworkState({ type: 'cellular', isConnected: true });

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('stops notifying after an unsubscribe', () => {
    const unsubscribe = createConnectivity(lifecycle).subscribe(listener);

    unsubscribe();
    emitNetworkState({ type: 'none', isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });

  it('refreshes the state when the app returns to the foreground', () => {
    createConnectivity(lifecycle);
    const [emitLifecycleState] = lifecycle.subscribe.mock.lastCall;

    emitLifecycleState('active');

    expect(refresh).toHaveBeenCalled();
  });

  it("disables NetInfo's reachability requests", () => {
    createConnectivity(lifecycle);

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
