import { MAX_BAG_ITEMS } from '@duckrow/domain/timetable';
import { bagFormSchema, withTypedItem } from './bag-form';

test('the typed item joins the end of the bag, trimmed', () => {
  expect(withTypedItem({ items: ['PE kit'], typedItem: ' Recorder ' })).toEqual(['PE kit', 'Recorder']);
});

test('a blank text box adds nothing', () => {
  expect(withTypedItem({ items: ['PE kit'], typedItem: '  ' })).toEqual(['PE kit']);
});

test('an item is not packed twice, whatever its case', () => {
  expect(withTypedItem({ items: ['PE kit'], typedItem: 'pe KIT' })).toEqual(['PE kit']);
});

test('an item that would overfill the bag is refused beside the text box', () => {
  const items = Array.from({ length: MAX_BAG_ITEMS }, (_, index) => `Book ${index}`);

  const { error } = bagFormSchema.safeParse({ items, remindAt: '19:00', typedItem: 'Recorder' });

  expect(error.issues).toMatchObject([{ path: ['typedItem'], params: { code: 'bag-limit' } }]);
});
