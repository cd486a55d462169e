export const outbox = {
  title: 'Waiting to send',
  empty: { title: 'Everything is sent', text: 'What you do offline waits here until you reconnect.' },

  offline: 'Offline',
  lastSynced: 'Last synced {{time}}',
  pendingChanges_zero: 'Changes send when you reconnect',
  pendingChanges_one: '1 change waiting to send',
  pendingChanges_other: '{{count, number}} changes waiting to send',
  failedChanges_one: "1 change couldn't be sent",
  failedChanges_other: "{{count, number}} changes couldn't be sent",
  nothingSaved: { title: 'Not on this phone yet', text: "This will load as soon as you're back online." },

  sending: 'Sending',
  notSent: 'Not sent. {{reason}}',
  notSentShort: 'Not sent',
  blocked: 'Waiting for "{{title}}", which couldn\'t be sent. Retry or discard that first.',
  blockedShort: 'On hold',
  discard: {
    title: 'Discard this change?',
    text: "It won't be sent, and it will be removed from this phone.",
    confirm: 'Discard change',
  },
  cannotDiscard: "This is already being sent, so it can't be discarded.",
};
