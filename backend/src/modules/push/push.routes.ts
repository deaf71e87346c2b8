import { pushAddressSchema } from '@duckrow/domain/notifications';
import { Router } from 'express';
import { accountRoute } from '../../middleware/handlers';
import { savePushAddress } from './push.repository';

export const pushAddressRoutes = Router();

pushAddressRoutes.put(
  '/',
  accountRoute(({ db, session }, { body }) => savePushAddress(db, session.id, pushAddressSchema.parse(body))),
);
