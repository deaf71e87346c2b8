import { newcomer, refusedWith, signIn, trySignUp } from '../../../../test/factories/accounts';
import { columnsHolding } from '../../../../test/factories/stored-data';
import { bodyOf, PASSWORD, signUp } from '../../../../test/server/people';
import { startServer } from '../../../../test/server/test-server';

describe('signing up', () => {
  test('a new account is signed in and has no family', async () => {
    const { person } = await newcomer();

    expect(await bodyOf(person.get('/me'))).toEqual({ member: null, family: null });
  });

  test('an address that differs only in case is taken', async () => {
    const { server, person } = await newcomer();

    const response = await trySignUp(server, { email: person.email.toUpperCase() });

    expect(response).toMatchObject(refusedWith(409, 'email-taken'));
  });

  test('two sign-ups at once with one address make one account', async () => {
    const server = await startServer();

    const responses = await Promise.all([1, 2].map(() => trySignUp(server, { email: 'sam@example.com' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('text that is no e-mail address is refused', async () => {
    const response = await trySignUp(await startServer(), { email: 'sam at home' });

    expect(response).toMatchObject(refusedWith(400, 'invalid'));
  });

  test.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('a password of %i characters answers %i', async (length, status) => {
    const response = await trySignUp(await startServer(), { password: 'ж'.repeat(length) });

    expect(response.status).toBe(status);
  });

  test('the password is stored only as an Argon2id hash', async () => {
    const { server } = await newcomer();

    expect(columnsHolding(server, [PASSWORD])).toEqual([]);
    expect(columnsHolding(server, ['$argon2id$'])).toEqual(['accounts.passwordHash']);
  });
});

describe('signing in', () => {
  test('an address signed up with capitals and a space signs in without them', async () => {
    const server = await startServer();
    await signUp(server, 'Sam@Example.com ');

    const response = await signIn(server, 'sam@example.com');

    expect(response).toMatchObject({ status: 200, body: { token: expect.any(String) } });
  });

  test('a wrong password is refused', async () => {
    const { server, person } = await newcomer();

    const response = await signIn(server, person.email, PASSWORD.toUpperCase());

    expect(response).toMatchObject(refusedWith(401, 'wrong-credentials'));
  });

  test('an unknown address is refused just as a wrong password is', async () => {
    const response = await signIn(await startServer(), 'nobody@example.com');

    expect(response).toMatchObject(refusedWith(401, 'wrong-credentials'));
  });

  test('an accented password matches however the keyboard composes it', async () => {
    const server = await startServer();
    await trySignUp(server, { email: 'sam@example.com', password: 'crème brûlée'.normalize('NFC') });

    const response = await signIn(server, 'sam@example.com', 'crème brûlée'.normalize('NFD'));

    expect(response.status).toBe(200);
  });
});
