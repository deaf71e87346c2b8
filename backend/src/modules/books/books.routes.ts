import { bookEditSchema, newBookSchema } from '@duckrow/domain/books';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { bookSource } from './books.repository';
import { createBook, deleteBook, editBook } from './books.service';

export const bookRoutes = Router();

bookRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, bookSource)),
);
bookRoutes.post('/', createRoute(bookSource, newBookSchema, createBook));
bookRoutes.patch(
  '/:id',
  memberRoute((context, request) => editBook(context, idOf(request), bookEditSchema.parse(request.body))),
);
bookRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteBook(context, idOf(request))),
);
