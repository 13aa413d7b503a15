import { apiClient, request } from '../support/testBackend';
import { expect, test } from './support/fixtures';
import type { Till } from './support/Till';

async function addAuthenticator({ page }: Till) {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  const { authenticatorId } = await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    consents: (isUserVerified: boolean) =>
      chromium.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

async function openPasskeys(till: Till) {
  await till.tab('Settings');
  await till.tap(/^Passkeys/);
}

async function signOut(till: Till) {
  await till.home();
  await till.tap('Sign out');
  await till.confirm('Sign out');
}

const REFUSED = /^That passkey was not accepted/;

test('passkey: one is added, signs in once for each challenge, and stops when removed', async ({
  device,
  garage,
  stack,
}) => {
  const till = await device(garage.staff.cashier);
  const authenticator = await addAuthenticator(till);
  await openPasskeys(till);
  await till.sees('No passkeys yet');
  await till.look('passkeys-empty');
  await till.tap('Add a passkey');
  await till.sees(/Not used yet/);
  await till.tap('Add a passkey');
  await till.sees('This device already has a passkey for your account.');
  await signOut(till);

  await till.fill({ 'E-mail': '' });
  await till.look('sign-in-passkey');
  const sent = till.page.waitForRequest('**/auth/verify');
  await till.tap('Use a passkey');
  await till.synced();
  const replay = await request(`${stack.serverUrl}/auth/verify`, { body: (await sent).postDataJSON() });
  expect(replay).toMatchObject({ status: 401, body: { message: expect.stringMatching(REFUSED) } });

  await openPasskeys(till);
  await till.sees(/Last used/);
  await till.look('passkeys');
  await till.tap('Remove Preview phone');
  await till.tap('Remove');
  await till.sees('No passkeys yet');
  await signOut(till);
  await till.tap('Use a passkey');
  await till.sees(REFUSED);

  await authenticator.consents(false);
  await till.tap('Use a passkey');
  await expect(till.button('Use a passkey')).toBeEnabled();
  await expect(till.heading('Welcome').locator('..').getByRole('alert')).toHaveCount(0);
});

test('passkey: that of someone who has left the staff is refused', async ({ device, garage, stack }) => {
  const till = await device(garage.staff.advisor);
  await addAuthenticator(till);
  await openPasskeys(till);
  await till.tap('Add a passkey');
  await till.sees(/Not used yet/);
  await signOut(till);

  const owner = await apiClient(stack, garage.staff.owner.email);
  await owner.call(`/staff/${garage.staff.advisor.id}`, undefined, 'DELETE');
  await till.tap('Use a passkey');
  await till.sees(REFUSED);
});
