import { Stack } from '../../navigation/stack';
import { PhotoScreen } from './PhotoScreen';
import { SendProofScreen } from './SendProofScreen';
import type { ProofTarget } from './useProofCamera';

export type ProofRoutes = {
  SendProof: { target: ProofTarget; photoPath: string };
  Photo: { path: string; title: string };
};

const LEAVES_DRAGS_TO_THE_PHOTO = { fullScreenGestureEnabled: false };

export const proofScreens = (
  <>
    <Stack.Screen name="SendProof" component={SendProofScreen} />
    <Stack.Screen name="Photo" component={PhotoScreen} options={LEAVES_DRAGS_TO_THE_PHOTO} />
  </>
);
