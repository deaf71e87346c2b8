import { Stack } from '../../navigation/stack';
import { PhotoScreen } from './PhotoScreen';
import { SendProofScreen } from './SendProofScreen';
import type { ProofTarget } from './useProofCamera';

export type ProofRoutes = {
  SendProof: { target: ProofTarget; photoPath: string };
  Photo: { path: string; title: string };
};

export const proofScreens = (
  <>
    <Stack.Screen name="SendProof" component={SendProofScreen} />
    <Stack.Screen name="Photo" component={PhotoScreen} />
  </>
);
