import { createOwner, createUser, createVoucherScenario } from '../support/api';
import { fillField, findText, openApp, pressControl } from '../support/app';
import { LONG_NAME, test } from '../support/capture';
import { createInvitee, createRepresentative } from '../support/team';

const ALL_PERMISSIONS = ['issue', 'validate', 'purchases', 'campaigns'];

test('members', async ({ page, context, t, captureScreen, captureQueryStates }) => {
  const owner = await createOwner();
  await captureQueryStates('members', { path: '/business/members', user: owner, apiPath: '/members' });
  await openApp(page, '/business/members', owner);
  await findText(page, t('members.empty')).waitFor();
  await captureScreen('members-empty');

  await createRepresentative(owner, ['validate']);
  await createRepresentative(owner, ALL_PERMISSIONS, LONG_NAME);
  const invitee = await createInvitee(owner, ['validate', 'issue']);
  const formerMember = await createRepresentative(owner, []);
  await owner.post(`/members/${formerMember.membershipId}/revoke`);
  await page.reload();
  await findText(page, 'Caio Ribeiro').waitFor();
  await captureScreen('members-filled');

  await pressControl(page, /Caio Ribeiro/);
  await captureScreen('members-editor');
  await pressControl(page, t('members.remove.action'));
  await captureScreen('members-remove');
  await pressControl(page, t('members.remove.keep'));
  await pressControl(page, t('common.close'));

  await pressControl(page, new RegExp(invitee.email));
  await pressControl(page, t('members.resend'));
  await findText(page, t('members.resent')).waitFor();
  await captureScreen('members-resent');
  await pressControl(page, t('common.close'));

  await pressControl(page, t('members.invite.title'));
  await captureScreen('members-invite');
  await fillField(page, t('members.invite.email'), invitee.email);
  await pressControl(page, t('members.invite.submit'));
  await findText(page, t('members.errorReasons.already_invited')).waitFor();
  await context.setOffline(true);
  await captureScreen('members-invite-refused-offline');
});

test('profiles', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  const cashier = await createRepresentative(owner, ['validate']);
  await cashier.post('/businesses', { name: 'Studio Onda', timezone: 'America/Sao_Paulo' });
  await (
    await createOwner(LONG_NAME)
  ).post('/members', { email: cashier.email, permissions: ALL_PERMISSIONS });

  await openApp(page, '/', cashier);
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('v1.session'));
    localStorage.setItem('v1.session', JSON.stringify({ ...session, profileId: null }));
  });
  await page.goto('/');
  await findText(page, t('profiles.picker.introduction')).waitFor();
  await captureScreen('profiles-picker');

  await pressControl(page, /Café Aurora/);
  await captureScreen('profiles-representative');
  await pressControl(page, `${t('profiles.switchProfile')}: Café Aurora`);
  await captureScreen('profiles-switcher');
  await pressControl(page, t('profiles.leave.action'));
  await captureScreen('profiles-leave');
  await pressControl(page, t('common.cancel'));

  await owner.post(`/members/${cashier.membershipId}/revoke`);
  await page.reload();
  await findText(page, t('profiles.revoked', { businessName: 'Café Aurora' })).waitFor();
  await captureScreen('profiles-revoked');
  await pressControl(page, new RegExp(LONG_NAME));
  await captureScreen('profiles-invitation-long');
});

test('the tab bar with every permission', async ({ page, t, captureScreen }) => {
  await openApp(page, '/business/campaigns', await createOwner());
  await findText(page, t('common.tabs.purchases')).waitFor();
  await captureScreen('profiles-all-tabs');
});

test('an invitation for a user with no name', async ({ page, t, captureScreen }) => {
  const invitee = await createInvitee(await createOwner(), ['validate'], null);
  await openApp(page, `/invitation?id=${invitee.membershipId}`, invitee);
  await findText(page, t('profiles.ownName')).waitFor();
  await captureScreen('profiles-invitation');

  await page.goto('/invitation?id=unknown');
  await findText(page, t('profiles.invitation.unavailable')).waitFor();
  await captureScreen('profiles-invitation-unavailable');
});

test('creating a business', async ({ page, t, captureScreen }) => {
  await openApp(page, '/create-business', await createUser(null));
  await findText(page, t('businesses.create.heading')).waitFor();
  await captureScreen('business-create');
  await pressControl(page, t('businesses.create.title'));
  await captureScreen('business-create-invalid');
  await pressControl(page, new RegExp(`^${t('businesses.timezone')}`));
  await captureScreen('business-create-timezone');
});

test('business settings', async ({ page, t, captureScreen, captureQueryStates }) => {
  const { owner } = await createVoucherScenario();
  await captureQueryStates('business-settings', {
    path: '/business/settings',
    user: owner,
    apiPath: '/business',
  });
  await openApp(page, '/business/settings', owner);
  await fillField(page, t('businesses.taxId'), '12abc34501de35');
  await pressControl(page, t('common.save'));
  await findText(page, t('businesses.settings.saved')).waitFor();
  await captureScreen('business-settings-saved');
});
