import { createOwner, createUser, createVoucherScenario } from '../support/api';
import { fillField, findText, openApp, press } from '../support/app';
import { LONG_NAME, test } from '../support/capture';
import { createInvitee, createRepresentative } from '../support/team';

const ALL_PERMISSIONS = ['issue', 'validate', 'purchases', 'campaigns'];

test('members', async ({ page, context, t, capture, captureQueryStates }) => {
  const owner = await createOwner();
  await captureQueryStates('members', { path: '/business/members', user: owner, apiPath: '/members' });
  await openApp(page, '/business/members', owner);
  await findText(page, t('members.empty')).waitFor();
  await capture('members-empty');

  await createRepresentative(owner, ['validate']);
  await createRepresentative(owner, ALL_PERMISSIONS, LONG_NAME);
  const invitee = await createInvitee(owner, ['validate', 'issue']);
  const formerMember = await createRepresentative(owner, []);
  await owner.post(`/members/${formerMember.membershipId}/revoke`);
  await page.reload();
  await findText(page, 'Caio Ribeiro').waitFor();
  await capture('members-filled');

  await press(page, /Caio Ribeiro/);
  await capture('members-editor');
  await press(page, t('members.remove.action'));
  await capture('members-remove');
  await press(page, t('members.remove.keep'));
  await press(page, t('common.close'));

  await press(page, new RegExp(invitee.email));
  await press(page, t('members.resend'));
  await findText(page, t('members.resent')).waitFor();
  await capture('members-resent');
  await press(page, t('common.close'));

  await press(page, t('members.invite.title'));
  await capture('members-invite');
  await fillField(page, t('members.invite.email'), invitee.email);
  await press(page, t('members.invite.submit'));
  await findText(page, t('members.errorReasons.already_invited')).waitFor();
  await context.setOffline(true);
  await capture('members-invite-refused-offline');
});

test('profiles', async ({ page, t, capture }) => {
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
  await capture('profiles-picker');

  await press(page, /Café Aurora/);
  await capture('profiles-representative');
  await press(page, `${t('profiles.switchProfile')}: Café Aurora`);
  await capture('profiles-switcher');
  await press(page, t('profiles.leave.action'));
  await capture('profiles-leave');
  await press(page, t('common.cancel'));

  await owner.post(`/members/${cashier.membershipId}/revoke`);
  await page.reload();
  await findText(page, t('profiles.revoked', { businessName: 'Café Aurora' })).waitFor();
  await capture('profiles-revoked');
  await press(page, new RegExp(LONG_NAME));
  await capture('profiles-invitation-long');
});

test('the tab bar with every permission', async ({ page, t, capture }) => {
  await openApp(page, '/business/campaigns', await createOwner());
  await findText(page, t('common.tabs.purchases')).waitFor();
  await capture('profiles-all-tabs');
});

test('an invitation for a user with no name', async ({ page, t, capture }) => {
  const invitee = await createInvitee(await createOwner(), ['validate'], null);
  await openApp(page, `/invitation?id=${invitee.membershipId}`, invitee);
  await findText(page, t('profiles.ownName')).waitFor();
  await capture('profiles-invitation');

  await page.goto('/invitation?id=unknown');
  await findText(page, t('profiles.invitation.unavailable')).waitFor();
  await capture('profiles-invitation-unavailable');
});

test('creating a business', async ({ page, t, capture }) => {
  await openApp(page, '/create-business', await createUser(null));
  await findText(page, t('businesses.create.heading')).waitFor();
  await capture('business-create');
  await press(page, t('businesses.create.title'));
  await capture('business-create-invalid');
  await press(page, new RegExp(`^${t('businesses.timezone')}`));
  await capture('business-create-timezone');
});

test('business settings', async ({ page, t, capture, captureQueryStates }) => {
  const { owner } = await createVoucherScenario();
  await captureQueryStates('business-settings', {
    path: '/business/settings',
    user: owner,
    apiPath: '/business',
  });
  await openApp(page, '/business/settings', owner);
  await fillField(page, t('businesses.taxId'), '12abc34501de35');
  await press(page, t('common.save'));
  await findText(page, t('businesses.settings.saved')).waitFor();
  await capture('business-settings-saved');
});
