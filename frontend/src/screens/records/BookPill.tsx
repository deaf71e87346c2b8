import type { Book } from '@duckrow/domain/books';
import type { ReactNode } from 'react';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useIsWaiting } from '../../hooks/useRecords';

/** Nothing once the server has the book. */
export function BookPill({ book }: { book: Book }): ReactNode {
  const isWaiting = useIsWaiting(book.id);
  return isWaiting && <WaitingPill hasFile={keptFileName(book.coverPath) !== null} />;
}
