import { screen, waitFor } from '@testing-library/react-native';
import { afterThisTest } from '../../../../test/clean-up';
import { childWithBook } from '../../../../test/factories/records';
import { openAppAs, press, renderApp, type } from '../../../../test/phone/render-app';
import { familyOfTwo } from '../../../../test/server/people';

async function closeAppBehindCamera(phone, cameraButton) {
  const staysOpen = new Promise((resolve) => afterThisTest(() => resolve(null)));
  const take = jest.spyOn(phone.services.camera, 'take').mockReturnValue(staysOpen);
  await press(cameraButton);
  await waitFor(() => expect(take).toHaveBeenCalled());
  screen.unmount();
  await phone.restart();
  renderApp(phone);
}

test('a new achievement keeps its words when the app is closed behind the camera', async () => {
  const { child } = await familyOfTwo();
  const phone = await openAppAs(child);
  await press('Records', 'tab');
  await press('Achievements', 'tab');
  await press('Add achievement');
  await type('Title', 'Grade 1 piano');

  await closeAppBehindCamera(phone, 'Camera');
  await press('Send for approval');

  await waitFor(async () =>
    expect(await child.list('/achievements')).toMatchObject([{ title: 'Grade 1 piano' }]),
  );
});

test('an edit of a book keeps its changes when the app is closed behind the camera', async () => {
  const { child, book } = await childWithBook();
  const phone = await openAppAs(child);
  await press('Records', 'tab');
  await press(/The Secret Garden/);
  await press('More');
  await press('Edit');
  await type('Title', 'A Little Princess');

  await closeAppBehindCamera(phone, 'Retake');
  await press('Save book');

  const edited = {
    id: book.id,
    title: 'A Little Princess',
    coverPath: expect.not.stringContaining(book.coverPath),
  };
  await waitFor(async () => expect(await child.list('/books')).toMatchObject([edited]));
});
