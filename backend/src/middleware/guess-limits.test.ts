import { HOUR } from '@duckrow/domain/time/instants';
import {
  changePassword,
  join,
  joinAsNewcomer,
  newcomer,
  refusedWith,
  signIn,
  signInByCode,
} from '../../../test/factories/accounts';
import { BEHIND_PROXY, fromHouse, sendTogether } from '../../../test/factories/limits';
import { familyOfTwo, signUp } from '../../../test/server/people';

const TOO_FAST = refusedWith(429, 'too-fast');
const WRONG_CODE = '000000';

const mistypePassword = ({ server, email }) => signIn(server, email, 'not the password');

afterEach(() => jest.restoreAllMocks());

describe('wrong passwords', () => {
  test('only ten are answered, even when they are sent together', async () => {
    const { person } = await newcomer();

    expect(await sendTogether(15, () => mistypePassword(person))).toEqual({ 401: 10, 429: 5 });
  });

  test('after ten the right one is refused too, however the address is typed', async () => {
    const { server, person } = await newcomer();
    await sendTogether(10, () => mistypePassword(person));

    expect(await signIn(server, ` ${person.email.toUpperCase()}`)).toMatchObject(TOO_FAST);
  });

  test('they are forgotten after an hour', async () => {
    const { server, person } = await newcomer();
    await sendTogether(10, () => mistypePassword(person));

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR);

    expect((await signIn(server, person.email)).status).toBe(200);
  });

  test('after nine, any number of right ones at once succeed', async () => {
    const { server, person } = await newcomer();
    await sendTogether(9, () => mistypePassword(person));

    expect(await sendTogether(20, () => signIn(server, person.email))).toEqual({ 200: 20 });
  });

  test('a child’s do not lock out a parent in the same house', async () => {
    const { server, parent, child } = await familyOfTwo({ environment: { WRONG_PASSWORDS_PER_HOUR: '2' } });
    await sendTogether(20, () => mistypePassword(child));

    expect((await signIn(server, parent.email)).status).toBe(200);
  });

  test('a stranger’s do not lock out the account’s owner elsewhere', async () => {
    const { server, person } = await newcomer({
      environment: { ...BEHIND_PROXY, WRONG_PASSWORDS_PER_HOUR: '2' },
    });
    await sendTogether(20, () => fromHouse(1, mistypePassword(person)));

    expect((await fromHouse(2, signIn(server, person.email))).status).toBe(200);
  });

  test('one account takes five times the limit from all addresses together', async () => {
    const { person } = await newcomer({ environment: { ...BEHIND_PROXY, WRONG_PASSWORDS_PER_HOUR: '1' } });

    const answers = await sendTogether(7, (house) => fromHouse(house, mistypePassword(person)));

    expect(answers).toEqual({ 401: 5, 429: 2 });
  });

  test('one address gets five times the limit for all accounts together', async () => {
    const { server } = await newcomer({ environment: { WRONG_PASSWORDS_PER_HOUR: '1' } });

    const answers = await sendTogether(7, (index) => signIn(server, `person${index}@example.com`));

    expect(answers).toEqual({ 401: 5, 429: 2 });
  });

  test('they are limited when changing a password too', async () => {
    const { person } = await newcomer();

    const answers = await sendTogether(12, () =>
      changePassword(person, { currentPassword: 'not the password' }),
    );

    expect(answers).toEqual({ 403: 10, 429: 2 });
  });
});

describe('wrong codes', () => {
  test('one account gets ten invite codes, from whatever addresses', async () => {
    const { person } = await newcomer({ environment: BEHIND_PROXY });

    const answers = await sendTogether(12, (house) => fromHouse(house, join(person, WRONG_CODE)));

    expect(answers).toEqual({ 404: 10, 429: 2 });
  });

  test('after ten from one address, a new account there is refused even the right one', async () => {
    const { server, parent } = await familyOfTwo();
    const guesser = await signUp(server);
    await sendTogether(10, () => join(guesser, WRONG_CODE));

    expect(await joinAsNewcomer(server, parent.family.inviteCode)).toMatchObject(TOO_FAST);
  });

  test('one address gets ten sign-in codes, whatever it claims when no proxy is trusted', async () => {
    const { server } = await newcomer();

    const answers = await sendTogether(12, (house) => fromHouse(house, signInByCode(server, WRONG_CODE)));

    expect(answers).toEqual({ 404: 10, 429: 2 });
  });

  test('a stranger’s do not stop someone elsewhere from joining', async () => {
    const { server, parent } = await familyOfTwo({ environment: BEHIND_PROXY });
    await sendTogether(12, () => fromHouse(1, signInByCode(server, WRONG_CODE)));

    const response = await fromHouse(2, join(await signUp(server), parent.family.inviteCode));

    expect(response.status).toBe(201);
  });

  test('after nine, a whole household can still join at once', async () => {
    const { server, parent } = await familyOfTwo();
    const children = await Promise.all(Array.from({ length: 12 }, () => signUp(server)));
    await sendTogether(9, () => join(children[0], WRONG_CODE));

    const answers = await sendTogether(12, (index) => join(children[index], parent.family.inviteCode));

    expect(answers).toEqual({ 201: 12 });
  });
});
