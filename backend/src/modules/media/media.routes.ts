import { Router } from 'express';
import { asMember } from '../../middleware/caller';
import { idOf } from '../../middleware/handlers';
import { requireVisibleUpload } from './media.access';
import { thumbnailName } from './media.folder';
import { receiveUpload } from './media.upload';

const KEPT_BY_THIS_READER_ONLY = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  Vary: 'Authorization',
};

export const mediaRoutes = Router();

mediaRoutes.post('/', async (request, response) => {
  const path = await receiveUpload(request, response);
  response.status(201).json({ path });
});

mediaRoutes.get('/:id', (request, response) => {
  const { id, kind, familyId } = asMember(request, (context) => requireVisibleUpload(context, idOf(request)));
  const name = kind === 'photo' && request.query.size === 'thumb' ? thumbnailName(id) : id;
  const root = request.app.locals.runtime.mediaFolder.folderOf(familyId);
  response.sendFile(name, { root, cacheControl: false, headers: KEPT_BY_THIS_READER_ONLY });
});
