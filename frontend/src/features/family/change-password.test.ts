import { HOUR } from '@duckrow/domain/time/instants';
import { makePhone } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';
import { selectMayResetPassword } from '../../store/store';
import { signInWithCode } from '../session/enter';
import { changePassword } from './change-password';

async function signedInByCode() {
  const { server, parent, child } = await familyOfTwo();
  const { code } = await bodyOf(parent.post(`/members/${child.id}/sign-in-code`));
  const phone = makePhone(server);
  await phone.client.open();
  await signInWithCode(phone.client, code);
  return { server, phone };
}

test('a new password without the old one is offered only once', async () => {
  const { phone } = await signedInByCode();

  await changePassword(phone.client, { newPassword: 'a new secret' });

  expect(selectMayResetPassword(phone.state())).toBe(false);
});

test('the offer outlasts the restart that a change of direction causes', async () => {
  const { phone } = await signedInByCode();

  await phone.restart();

  expect(selectMayResetPassword(phone.state())).toBe(true);
});

test('the old password is asked for again once the server wants it', async () => {
  const { server, phone } = await signedInByCode();
  await server.runFor(2 * HOUR);

  const change = changePassword(phone.client, { newPassword: 'a new secret' });

  await expect(change).rejects.toMatchObject({ code: 'wrong-password' });
  expect(selectMayResetPassword(phone.state())).toBe(false);
});
