import { MAX_TITLE_LENGTH, refusal, timeField } from '@duckrow/domain/fields';
import { fitsInBag, mergeBagItems, timetableDayDetailsSchema } from '@duckrow/domain/timetable';
import { z } from 'zod';

/** The bag with the item that is still in the text box, unless that is blank or in the bag already. */
export function withTypedItem({ items, typedItem }: { items: string[]; typedItem: string }): string[] {
  const item = typedItem.trim();
  return item ? mergeBagItems(items, { before: [], after: [item] }) : items;
}

export const bagFormSchema = timetableDayDetailsSchema
  .extend({ remindAt: timeField, typedItem: z.string().trim().max(MAX_TITLE_LENGTH) })
  .refine((bag) => fitsInBag(withTypedItem(bag)), refusal('bag-limit', 'typedItem'));
