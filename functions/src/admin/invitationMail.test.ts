import { renderMailText } from '../mail/renderMailText';
import { buildInvitationMail } from './invitationMail';

function renderInvitation(settings) {
  jest.replaceProperty(process, 'env', {
    FIRM_NAME: 'Alder',
    APP_LINK_URL: 'https://link.test',
    ...settings,
  });
  return renderMailText(buildInvitationMail('maya@footing.test', 'client', 'Kelp Bio'), '');
}

afterEach(() => jest.restoreAllMocks());

describe('buildInvitationMail', () => {
  it.each(['IOS_INSTALL_URL', 'ANDROID_INSTALL_URL'])('links to %s', settingName => {
    expect(renderInvitation({ [settingName]: 'https://store.test/footing' })).toContain(
      'https://store.test/footing',
    );
  });

  it('has no section for the install links while neither is set', () => {
    expect(renderInvitation({ IOS_INSTALL_URL: '' })).not.toContain('Get the app');
  });
});
