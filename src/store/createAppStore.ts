import { combineReducers, configureStore, Tuple, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { connectionSlice } from './connectionSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { reduceReplica } from './replicaReducer';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { warningsSlice } from './warningsSlice';

const reduceSlices = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  account: accountSlice.reducer,
  connection: connectionSlice.reducer,
  replica: reduceReplica,
  outbox: outboxSlice.reducer,
  warnings: warningsSlice.reducer,
});

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = Store<RootState>;

/** The end of a session resets everything that belongs to its user. */
function reduceRoot(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(sessionEnded.match(action) ? { preferences: state?.preferences } : state, action);
}

export function createAppStore(): AppStore {
  // The default middleware traverses the whole state on each action in development builds.
  return configureStore({ reducer: reduceRoot, middleware: () => new Tuple(), devTools: false });
}
