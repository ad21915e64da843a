import { each, EVERYONE, SIGNED_IN } from './readers.js';

// This scene has no gateway, so a rule turns down whoever is let in. confirmations.test.js has one.
export const expected = {
  ...each(EVERYONE, 'getCodeChannels'),
  ...each(SIGNED_IN, 'getConfirmation previewDeletion'),
  sendAccountCode: [[], { email: 'nobody@example.org' }, { refusal: 409 }],
  sendConfirmation: [[], { channel: 'email' }, { refusal: 409 }],
  checkConfirmation: [[], { channel: 'email', code: '123456' }, { refusal: 422 }],
};
